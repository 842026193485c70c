import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { entries, Paths } from '../../../test/fakes/fakeFileSystem';
import { nativePhotos } from './photos';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function mockManipulator() {
  const image = {
    width: 3024,
    height: 4032,
    release: jest.fn(),
    async saveAsync({ format }: { format: string }) {
      entries.set('file:///cache/encoded', format);
      return { uri: 'file:///cache/encoded' };
    },
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  entries.clear();
  Paths.document = 'file:///documents';
});

test('returns no photo when the user cancels', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  expect(await nativePhotos.pickPhotos('camera', 1)).toEqual([]);
});

test('returns at most maxCount photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await nativePhotos.pickPhotos('library', 2)).toEqual(['a', 'b']);
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable'],
] as const)('maps the picker error %s to %s', async (errorCode, code) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  await expect(nativePhotos.pickPhotos('camera', 1)).rejects.toMatchObject({ code });
});

test('resizes the longer side to 1,600 px', async () => {
  const context = mockManipulator();

  await nativePhotos.storePhoto('file:///cache/picked.heic', 'a.jpg');

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

test('stores a JPEG in the document directory', async () => {
  mockManipulator();

  await nativePhotos.storePhoto('file:///cache/picked.heic', 'a.jpg');

  expect(entries.get('file:///documents/photos/a.jpg')).toBe('jpeg');
  expect(await nativePhotos.listPhotoFileNames()).toEqual(['a.jpg']);
});

test.each([
  ['ios', 'file:///tmp/picked.jpg', false],
  ['android', 'file:///cache/picked.jpg', false],
  ['android', 'file:///storage/DCIM/original.jpg', true],
] as const)('after storing on %s, the source %s exists: %s', async (system, uri, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  mockManipulator();
  entries.set(uri, 'original');

  await nativePhotos.storePhoto(uri, 'a.jpg');

  expect(entries.has(uri)).toBe(expected);
});

test('reports a photo that cannot be decoded as unreadable', async () => {
  mockManipulator().renderAsync.mockRejectedValue(new Error('decode failed'));

  await expect(nativePhotos.storePhoto('file:///cache/x', 'a.jpg')).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('builds the multipart part from the current container path', async () => {
  Paths.document = 'file:///updated';
  entries.set('file:///updated/photos/a.jpg', 'jpeg');
  const append = jest.fn();

  await nativePhotos.appendPhotoPart({ append } as unknown as FormData, 'file', 'a.jpg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///updated/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('refuses to build a part for a missing file', async () => {
  await expect(nativePhotos.appendPhotoPart(new FormData(), 'file', 'a.jpg')).rejects.toMatchObject(
    { code: 'missing' },
  );
});

test('lists no photos before the first is stored', async () => {
  expect(await nativePhotos.listPhotoFileNames()).toEqual([]);
});

test('deleting a photo is idempotent', async () => {
  entries.set('file:///documents/photos/a.jpg', 'jpeg');

  await nativePhotos.deletePhoto('a.jpg');
  await nativePhotos.deletePhoto('a.jpg');

  expect(entries.size).toBe(0);
});
