import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects when `snapshotJson` was not written to the widgets' storage. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  reloadWidgets(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetBridge');
