import {screen} from '@testing-library/react-native';

import {settleApp} from '@test/renderApp';
import {setPickedImages, startImport} from '@test/screenshotImportActions';
import {fillField, pressButton} from '@test/userActions';

const PENDING_IMAGE = new Promise<string[]>(() => undefined);
const UNREADABLE_IMAGE = new Error('The image cannot be decoded.');

it('goes back when the picker is cancelled', async () => {
  await startImport({status: 'cancelled'});

  expect(screen.getByRole('button', {name: 'Edit card'})).toBeOnTheScreen();
});

it.each([
  ["Couldn't open your photos", new Error('The picker failed.')],
  ["Can't read this image", [UNREADABLE_IMAGE]],
  ['No categories found — add manually', [[]]],
])('shows "%s"', async (message, pick) => {
  await startImport(pick);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps other text reachable when no category is found', async () => {
  await startImport([['Partner offers']]);

  await pressButton('Show the text that was read');

  expect(
    screen.getByRole('checkbox', {name: 'Partner offers'}),
  ).not.toBeChecked();
});

it('shows progress across images', async () => {
  await startImport([['Cafes 7%'], PENDING_IMAGE, ['Taxi 3%']]);

  expect(screen.getByText('Reading 2 of 3')).toBeOnTheScreen();
});

it('reads no further image after Cancel', async () => {
  let resolveLines;
  const slowImage = new Promise<string[]>(resolve => (resolveLines = resolve));
  const {services} = await startImport([slowImage, ['Taxi 3%']]);

  await pressButton('Cancel');
  resolveLines(['Cafes 7%']);
  await settleApp();

  expect(services.textRecognizer.calls).toMatchObject([
    {signal: {aborted: true}},
  ]);
});

it('keeps the readable images when one is unreadable', async () => {
  await startImport([['Cafes 7%'], UNREADABLE_IMAGE, ['Taxi 3%']]);

  expect(screen.getByText(/Couldn't read 1 image/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

it.each([
  ['Found 1 more category', ['Cafes 7%', 'Taxi 3%']],
  ["Can't read this image", UNREADABLE_IMAGE],
])(
  'keeps the edits when another screenshot ends in "%s"',
  async (message, image) => {
    const {services} = await startImport([['Cafes 7%']]);
    await fillField('Percentage: Cafes', '8');
    setPickedImages(services, [image]);

    await pressButton('Add another screenshot');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Percentage: Cafes')).toHaveDisplayValue('8');
  },
);

it('returns to the review when reading another screenshot is cancelled', async () => {
  const {services} = await startImport([['Cafes 7%']]);
  setPickedImages(services, [PENDING_IMAGE]);
  await pressButton('Add another screenshot');

  await pressButton('Cancel');

  expect(screen.getByRole('checkbox', {name: 'Cafes'})).toBeChecked();
});

it('pages through the images in the viewer', async () => {
  await startImport([['Cafes 7%'], ['Taxi 3%']]);

  await pressButton('View screenshot');
  await pressButton('Next screenshot');

  expect(screen.getByLabelText('Screenshot')).toHaveProp('source', {
    uri: 'file:///screenshot-2.png',
  });
});

it.each([
  ['Add 1 category', ['Cafes 7%']],
  ['Back', ['Cafes 7%']],
  ['Cancel', PENDING_IMAGE],
  ['Add category', []],
])('deletes the temporary copies after "%s"', async (buttonName, image) => {
  const {services} = await startImport([image]);
  const initialCallCount = services.photoPicker.deleteCallCount;

  await pressButton(buttonName);

  expect(services.photoPicker.deleteCallCount).toBe(initialCallCount + 1);
});
