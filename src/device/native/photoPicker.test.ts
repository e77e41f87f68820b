import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickPhotos } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({}));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  const assets = [{ uri: 'file:///picked/first.jpg' }, { uri: 'file:///picked/second.jpg' }];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
});

it('deletes the copy of each picked photo on iOS, also above the limit', async () => {
  await pickPhotos(1);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/picked/first.jpg'], ['/picked/second.jpg']]);
});

it("deletes only the picker's own cache files on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const names = ['rn_image_picker_lib_temp_1.jpg', 'tile.png'];
  jest.mocked(readDir).mockResolvedValue(names.map((name) => ({ name, path: `/cache/${name}` })));

  await pickPhotos(2);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_1.jpg']]);
});

it('applies maxCount when the gallery ignores it', async () => {
  expect(await pickPhotos(1)).toHaveLength(1);
});

it('resolves no photo when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickPhotos(5)).toEqual([]);
});

it('rejects when the picker reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(pickPhotos(5)).rejects.toThrow('errorCode=others');
});
