import {screen} from '@testing-library/react-native';

import {
  buildCard,
  buildCards,
  buildCategory,
  buildMerchant,
} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {openTab, pressButton} from '@test/userActions';

const SAVED_DATA = {
  cards: [buildCard()],
  categories: [buildCategory()],
  merchants: [buildMerchant()],
};
const FILE_CARDS = buildCards('Travel', 'Salary');
const FILE_TEXT = JSON.stringify({
  schemaVersion: 1,
  cards: FILE_CARDS,
  categories: [],
});

describe('export', () => {
  async function exportBackup(shareResult) {
    const app = await renderApp(SAVED_DATA);
    app.services.backupFileService.shareResult = shareResult;
    await openTab('Settings');
    await pressButton(/^Export backup/);
    return app;
  }

  it('records an export of unknown outcome once the user confirms it', async () => {
    await exportBackup('unknown');
    expect(screen.queryByText(/Last export/)).toBeNull();

    await pressButton('Yes');

    expect(screen.getByText(/Last export/)).toBeOnTheScreen();
  });

  it('shows the date of the last export after a restart', async () => {
    const {restartApp} = await exportBackup('shared');

    await restartApp();
    await openTab('Settings');

    expect(screen.getByText(/Last export: 15 March 2027/)).toBeOnTheScreen();
  });

  it('neither reports nor records a cancelled share', async () => {
    const {services} = await exportBackup('cancelled');

    expect(screen.queryByText(/Backup exported|Couldn't/)).toBeNull();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('reports a failed share without recording it', async () => {
    const {services} = await exportBackup(new Error('Disk full.'));

    expect(
      screen.getByText("Couldn't export the backup, try again"),
    ).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('import', () => {
  async function pickFile(pickResult) {
    const app = await renderApp(SAVED_DATA);
    app.services.backupFileService.pickResult = pickResult;
    await openTab('Settings');
    await pressButton('Import backup');
    return app;
  }

  it('shows what the file holds beside what it replaces', async () => {
    await pickFile(FILE_TEXT);

    expect(screen.getByLabelText('Replace your data?')).toHaveTextContent(
      /On this phone\s*1 card.*In the file\s*2 cards/,
    );
  });

  it('says that saved shops will go when the file has none', async () => {
    await pickFile(FILE_TEXT);

    expect(
      screen.getByText("1 saved shop isn't in the file and will be deleted."),
    ).toBeOnTheScreen();
  });

  it('replaces every collection in one write once confirmed', async () => {
    const {services, readStoredValue} = await pickFile(FILE_TEXT);

    await pressButton('Replace');

    expect(['cards', 'categories', 'merchants'].map(readStoredValue)).toEqual([
      FILE_CARDS,
      [],
      [],
    ]);
    expect(services.storage.writtenKeys).toHaveLength(1);
  });

  it('writes nothing when the confirmation is cancelled', async () => {
    const {services} = await pickFile(FILE_TEXT);

    await pressButton('Cancel');

    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('keeps the data when the write fails', async () => {
    const {services} = await pickFile(FILE_TEXT);
    services.storage.isWriteFailing = true;

    await pressButton('Replace');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText(/^1 card, 1 category/)).toBeOnTheScreen();
  });

  it('refuses an invalid file with its cause', async () => {
    const {services} = await pickFile(FILE_TEXT.slice(0, 60));

    expect(screen.getByLabelText('File not recognised')).toHaveTextContent(
      /empty or cut short/,
    );
    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('reports a failed read with its own message', async () => {
    await pickFile(new Error('Provider unavailable.'));

    expect(screen.getByText("Couldn't read the file")).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await pickFile(null);

    expect(screen.queryByRole('button', {name: /^(Close|Cancel)$/})).toBeNull();
    expect(screen.getByRole('button', {name: 'Import backup'})).not.toBeBusy();
  });

  it('is busy and ignores a second tap while the file is read', async () => {
    const {services} = await pickFile(new Promise(() => undefined));

    await pressButton('Import backup');

    expect(screen.getByRole('button', {name: 'Import backup'})).toBeBusy();
    expect(services.backupFileService.pickCallCount).toBe(1);
  });

  it('restores from the empty Cards screen', async () => {
    const {services} = await renderApp();
    services.backupFileService.pickResult = FILE_TEXT;

    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
  });
});
