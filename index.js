// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {phoneBackupFileService} from '@services/BackupFileService/phoneBackupFileService';
import {phoneClock} from '@services/Clock/phoneClock';
import {phonePhotoPicker} from '@services/PhotoPicker/phonePhotoPicker';
import {phoneReminderScheduler} from '@services/ReminderScheduler/phoneReminderScheduler';
import {phoneStorage} from '@services/Storage/phoneStorage';
import {phoneTextRecognizer} from '@services/TextRecognizer/phoneTextRecognizer';
import {phoneWidgetBridge} from '@services/WidgetBridge/phoneWidgetBridge';
import {name as appName} from './app.json';
import {App} from './src/App';

/** @type {import('./src/services/Services').Services} */
const services = {
  backupFileService: phoneBackupFileService,
  clock: phoneClock,
  photoPicker: phonePhotoPicker,
  reminderScheduler: phoneReminderScheduler,
  storage: phoneStorage,
  textRecognizer: phoneTextRecognizer,
  widgetBridge: phoneWidgetBridge,
};

function Root() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => Root);

// An exported file outlives its share sheet, and a terminated import leaves its
// copies behind. Whatever cannot be deleted now is deleted at the next launch.
Promise.allSettled([
  services.backupFileService.deleteTemporaryFiles(),
  services.photoPicker.deleteTemporaryFiles(),
]);
