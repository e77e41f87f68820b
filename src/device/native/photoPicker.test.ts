import { unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickPhotos } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({}));

const ASSETS = [{ uri: 'file:///cache/first.jpg' }, { uri: 'file:///cache/second.jpg' }];

beforeEach(jest.clearAllMocks);

it('deletes every temporary file, also of a photo above the limit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: ASSETS });

  await pickPhotos(1);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/first.jpg'], ['/cache/second.jpg']]);
});

it('applies maxCount when the gallery ignores it', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: ASSETS });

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
