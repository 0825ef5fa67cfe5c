import {v4 as createUuid} from 'uuid';

import {
  addCard,
  deleteCard,
  reorderCards,
  setMonthSkipped,
  updateCard,
} from '@domain/card/cardChanges';
import {
  addCategory,
  deleteCategory,
  setCategoryStatus,
} from '@domain/category/changes/categoryChanges';
import {copyMonth} from '@domain/category/changes/copyMonth';
import {importCategories} from '@domain/category/changes/importCategories';
import {updateCategory} from '@domain/category/changes/updateCategory';
import {
  addMerchant,
  deleteMerchant,
  updateMerchant,
} from '@domain/merchant/merchantChanges';
import type {Change, ChangeContext, UserData} from '@domain/userData/userData';
import type {ActionContext} from './actionContext';
import type {UserDataActions} from './appState';
import {indexUserData} from './indexUserData';

type ChangeFunction<Request, Output> = (
  data: UserData,
  request: Request,
  context: ChangeContext,
) => Output;

export function createUserDataActions({
  store,
  services,
  queue,
  repository,
  publishWidgets,
  publishReminders,
}: ActionContext): UserDataActions {
  async function saveData(data: UserData): Promise<void> {
    await repository.saveUserData(data);
    store.setState(state => indexUserData(data, state));
    await Promise.all([publishWidgets(), publishReminders()]);
  }

  async function saveChange<Result>(change: Change<Result>): Promise<Result> {
    await saveData(change.data);
    return change.result;
  }

  function applyChange<Request, Output>(
    changeData: ChangeFunction<Request, Output>,
    request: Request,
  ): Output {
    return changeData(repository.getUserData(), request, {
      createId: createUuid,
      timestamp: services.clock.getNow().toISOString(),
    });
  }

  return {
    addCard: queue.createAction(draft =>
      saveChange(applyChange(addCard, draft)),
    ),
    updateCard: queue.createAction((id, draft) =>
      saveData(applyChange(updateCard, {id, draft})),
    ),
    deleteCard: queue.createAction(id => saveData(applyChange(deleteCard, id))),
    reorderCards: queue.createAction(ids =>
      saveData(applyChange(reorderCards, ids)),
    ),
    setMonthSkipped: queue.createAction((cardId, month, isSkipped) =>
      saveData(applyChange(setMonthSkipped, {cardId, month, isSkipped})),
    ),

    addCategory: queue.createAction((draft, repeatThroughMonth) =>
      saveChange(applyChange(addCategory, {draft, repeatThroughMonth})),
    ),
    updateCategory: queue.createAction((id, draft, options) =>
      saveChange(applyChange(updateCategory, {id, draft, ...options})),
    ),
    deleteCategory: queue.createAction((id, scope) =>
      saveData(applyChange(deleteCategory, {id, scope})),
    ),
    setCategoryStatus: queue.createAction((id, status, scope) =>
      saveData(applyChange(setCategoryStatus, {id, status, scope})),
    ),
    copyMonth: queue.createAction(request =>
      saveChange(applyChange(copyMonth, request)),
    ),
    importCategories: queue.createAction(request =>
      saveChange(applyChange(importCategories, request)),
    ),

    addMerchant: queue.createAction(draft =>
      saveChange(applyChange(addMerchant, draft)),
    ),
    updateMerchant: queue.createAction((id, draft) =>
      saveData(applyChange(updateMerchant, {id, draft})),
    ),
    deleteMerchant: queue.createAction(id =>
      saveData(applyChange(deleteMerchant, id)),
    ),

    // Idempotent, and too large to compare with a pending call.
    replaceUserData: data => queue.enqueue(() => saveData(data)),
  };
}
