import {fireEvent, screen} from '@testing-library/react-native';

import {settleApp} from './renderApp';

/** Of several matches, the last is the topmost: sheets and dialogs render after their screen. */
async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string | RegExp) {
  return pressControl('checkbox', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function dragCard(
  name: string,
  indexes: {from: number; to: number},
) {
  fireEvent(screen.getByText(name), 'dragEnd', indexes);
  await settleApp();
}
