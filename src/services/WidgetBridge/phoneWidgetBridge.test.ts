import NativeWidgetBridge from '@specs/NativeWidgetBridge';
import {phoneWidgetBridge} from './phoneWidgetBridge';

jest.mock('@specs/NativeWidgetBridge', () => ({
  writeSnapshot: jest.fn(),
  reloadWidgets: jest.fn(),
}));

const SNAPSHOT = {month: '2027-03', cards: []};

describe('phoneWidgetBridge', () => {
  it('passes the snapshot as JSON', async () => {
    await phoneWidgetBridge.writeSnapshot(SNAPSHOT);

    expect(NativeWidgetBridge.writeSnapshot).toHaveBeenCalledWith(
      '{"month":"2027-03","cards":[]}',
    );
  });

  it('rejects when the native write fails', async () => {
    NativeWidgetBridge.writeSnapshot.mockRejectedValueOnce(
      new Error('Disk full'),
    );

    await expect(phoneWidgetBridge.writeSnapshot(SNAPSHOT)).rejects.toThrow(
      'Disk full',
    );
  });

  it('reloads the native widgets', async () => {
    await phoneWidgetBridge.reload();

    expect(NativeWidgetBridge.reloadWidgets).toHaveBeenCalledTimes(1);
  });
});
