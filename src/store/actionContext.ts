import type {Services} from '@services/Services';
import type {AppStore} from './appState';
import type {Repository} from './Repository';
import type {TaskQueue} from './TaskQueue';

/** What the groups of actions share. */
export interface ActionContext {
  store: AppStore;
  services: Services;
  /** Orders every use of `repository`, the widgets and the reminders. */
  queue: TaskQueue;
  repository: Repository;
  publishWidgets: () => Promise<void>;
  publishReminders: () => Promise<void>;
}
