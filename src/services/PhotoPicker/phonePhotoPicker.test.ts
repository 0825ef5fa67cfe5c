import {launchImageLibrary} from 'react-native-image-picker';

import {fakeFileSystem} from '@test/fakes/fakeFileSystem';
import {phonePhotoPicker} from './phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@test/fakes/fakeFileSystem').fakeFileSystem,
);

describe('pickImages', () => {
  it('requests unconverted photos, without options that need a permission', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await phonePhotoPicker.pickImages(10);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 10,
      assetRepresentationMode: 'current',
    });
  });

  it.each([
    [{assets: [{uri: 'b'}, {uri: 'a'}]}, {status: 'picked', uris: ['b', 'a']}],
    [{didCancel: true}, {status: 'cancelled'}],
    [{assets: []}, {status: 'cancelled'}],
    [{errorCode: 'permission'}, {status: 'permissionDenied'}],
  ])('maps the response %j to %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await phonePhotoPicker.pickImages(10)).toEqual(expected);
  });

  it.each([
    ['iOS', undefined],
    ['Android', 0],
  ])(
    'keeps an image that %s failed to copy, for recognition to report',
    async (_, fileSize) => {
      launchImageLibrary.mockResolvedValue({assets: [{uri: 'a', fileSize}]});

      expect((await phonePhotoPicker.pickImages(10)).uris).toEqual(['a']);
    },
  );

  it('applies maxCount when the system picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'a'}, {uri: 'b'}, {uri: 'c'}],
    });

    expect((await phonePhotoPicker.pickImages(2)).uris).toEqual(['a', 'b']);
  });

  it.each([
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'Activity error'],
    [{errorCode: 'others'}, 'others'],
  ])('rejects on the response %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(phonePhotoPicker.pickImages(10)).rejects.toThrow(expected);
  });
});

describe('deleteTemporaryFiles', () => {
  const {bytesByPath} = fakeFileSystem;

  afterEach(() => bytesByPath.clear());

  it.each([
    'rn_image_picker_lib_temp_0b9f6c1e-52a7-4d83-9e14-7c3a5f2d8b60.heic',
    '0B9F6C1E-52A7-4D83-9E14-7C3A5F2D8B60.png',
    '0B9F6C1E-52A7-4D83-9E14-7C3A5F2D8B60.jpg',
  ])('deletes the unreported copy %s', async fileName => {
    bytesByPath.set(`/temporary/${fileName}`, Buffer.from('image'));

    await phonePhotoPicker.deleteTemporaryFiles();

    expect(bytesByPath.size).toBe(0);
  });

  it('keeps other files', async () => {
    bytesByPath.set('/temporary/icon.png', Buffer.from('image'));

    await phonePhotoPicker.deleteTemporaryFiles();

    expect(bytesByPath.size).toBe(1);
  });
});
