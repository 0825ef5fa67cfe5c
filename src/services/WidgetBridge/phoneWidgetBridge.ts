import NativeWidgetBridge from '@specs/NativeWidgetBridge';
import type {WidgetBridge} from './WidgetBridge';

export const phoneWidgetBridge: WidgetBridge = {
  writeSnapshot: snapshot =>
    NativeWidgetBridge.writeSnapshot(JSON.stringify(snapshot)),
  reload: () => NativeWidgetBridge.reloadWidgets(),
};
