import {createStore} from 'zustand/vanilla';

import {getDayKey, getMonthKey} from '@domain/month/month';
import {createDefaultSettings} from '@domain/settings/settings';
import type {Services} from '@services/Services';
import {TaskQueue} from '@services/TaskQueue';
import type {ActionContext} from './actionContext';
import type {AppActions, AppState, AppStore} from './appState';
import {createCalendarActions} from './createCalendarActions';
import {createReminderPublisher} from './createReminderPublisher';
import {createStorageActions, getSettingsState} from './createStorageActions';
import {createUserDataActions} from './createUserDataActions';
import {
  buildLocalizedSnapshot,
  createWidgetPublisher,
} from './createWidgetPublisher';
import {EMPTY_INDEXED_USER_DATA} from './indexUserData';
import {Repository} from './Repository';

/** Creates an empty store. Nothing is read until `actions.load` is called. */
export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((_setState, _getState, store) => ({
    ...createInitialState(services.clock.getNow()),
    actions: createActions(store, services),
  }));
}

function createInitialState(now: Date): Omit<AppState, 'actions'> {
  const currentMonth = getMonthKey(now);
  const content = {
    ...EMPTY_INDEXED_USER_DATA,
    ...getSettingsState(createDefaultSettings(currentMonth)),
  };
  return {
    ...content,
    loadStatus: 'loading',
    today: getDayKey(now),
    currentMonth,
    selectedMonth: currentMonth,
    widgetSnapshot: buildLocalizedSnapshot(content, now),
    hasCorruptData: false,
    hasWidgetError: false,
    hasReminderError: false,
  };
}

function createActions(store: AppStore, services: Services): AppActions {
  const queue = new TaskQueue();
  const context: ActionContext = {
    store,
    services,
    queue,
    repository: new Repository(services),
    publishWidgets: createWidgetPublisher(store, services),
    publishReminders: createReminderPublisher(store, services),
  };
  return {
    ...createStorageActions(context),
    ...createCalendarActions(context),
    ...createUserDataActions(context),
    refreshWidgets: () => queue.enqueue(context.publishWidgets),
    refreshReminders: () => queue.enqueue(context.publishReminders),
  };
}
