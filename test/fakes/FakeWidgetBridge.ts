import type {WidgetSnapshot} from '@domain/widget/widgetSnapshot';
import type {WidgetBridge} from '@services/WidgetBridge/WidgetBridge';

export class FakeWidgetBridge implements WidgetBridge {
  /** Every written snapshot, oldest first. */
  readonly snapshots: WidgetSnapshot[] = [];
  /** What the widgets show: the snapshot that the last `reload` read. */
  displayedSnapshot: WidgetSnapshot | null = null;
  reloadCount = 0;
  isWriteFailing = false;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error('Injected widget write failure.');
    }
    this.snapshots.push(snapshot);
  }

  async reload(): Promise<void> {
    this.displayedSnapshot = this.snapshots.at(-1) ?? null;
    this.reloadCount += 1;
  }
}
