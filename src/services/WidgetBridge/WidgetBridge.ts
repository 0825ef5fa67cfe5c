import type {WidgetSnapshot} from '@domain/widget/widgetSnapshot';

export interface WidgetBridge {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  reload(): Promise<void>;
}
