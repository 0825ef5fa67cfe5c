import {getBackupFileName} from './getBackupFileName';

describe('getBackupFileName', () => {
  it.each(['2027-03-08T00:01', '2027-03-08T23:59'])(
    'uses the local date at %s',
    localTime => {
      expect(getBackupFileName(new Date(localTime))).toBe(
        'whichback-2027-03-08.json',
      );
    },
  );
});
