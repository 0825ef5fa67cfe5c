import type {BackupFileService} from './BackupFileService/BackupFileService';
import type {Clock} from './Clock/Clock';
import type {PhotoPicker} from './PhotoPicker/PhotoPicker';
import type {ReminderScheduler} from './ReminderScheduler/ReminderScheduler';
import type {Storage} from './Storage/Storage';
import type {TextRecognizer} from './TextRecognizer/TextRecognizer';
import type {WidgetBridge} from './WidgetBridge/WidgetBridge';

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  backupFileService: BackupFileService;
  clock: Clock;
  photoPicker: PhotoPicker;
  reminderScheduler: ReminderScheduler;
  storage: Storage;
  textRecognizer: TextRecognizer;
  widgetBridge: WidgetBridge;
}
