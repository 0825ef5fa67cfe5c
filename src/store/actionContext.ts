import type {Services} from '@services/Services';
import type {TaskQueue} from '@services/TaskQueue';
import type {AppStore} from './appState';
import type {Repository} from './Repository';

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
