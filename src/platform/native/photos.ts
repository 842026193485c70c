import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type ErrorCode } from 'react-native-image-picker';

import { PhotoError } from '../errors';
import { getStoredPhotoSize, PHOTO_JPEG_QUALITY, PHOTO_MIME_TYPE } from '../photoFormat';
import type { PhotoErrorCode, PhotosAdapter } from '../types';

const PICKER_ERROR_CODES: Record<ErrorCode, PhotoErrorCode> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'unreadable',
};

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

/** Returns the URI of a JPEG in the cache. Always re-encodes: iOS labels HEIC as `image/jpg`. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The rendered size accounts for EXIF orientation.
    original = await context.renderAsync();
    resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

/** The picker's copy keeps the photo's metadata, such as its position. */
function deletePickerCopy(uri: string): void {
  // An Android file manager can return the user's own file instead of a copy.
  if (Platform.OS === 'android' && !uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const nativePhotos: PhotosAdapter = {
  async pickPhotos(source, maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    if (errorCode) throw new PhotoError(PICKER_ERROR_CODES[errorCode], { cause: errorMessage });
    // Older Android pickers ignore `selectionLimit`.
    return assets.flatMap((asset) => asset.uri ?? []).slice(0, maxCount);
  },

  async storePhoto(sourceUri, fileName) {
    try {
      const cachedFile = new File(await encodeJpeg(sourceUri));
      getPhotoDirectory().create({ idempotent: true });
      await cachedFile.move(getPhotoFile(fileName));
    } catch (error) {
      throw new PhotoError('unreadable', { cause: error });
    } finally {
      deletePickerCopy(sourceUri);
    }
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  async appendPhotoPart(formData, fieldName, fileName) {
    const file = getPhotoFile(fileName);
    // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
    if (!file.exists) throw new PhotoError('missing');
    // React Native's FormData takes this descriptor where the DOM type declares a Blob.
    const part = { uri: file.uri, name: fileName, type: PHOTO_MIME_TYPE } as unknown as Blob;
    formData.append(fieldName, part);
  },

  async listPhotoFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
