import { PhotoError } from '../../../src/platform/errors';
import {
  getStoredPhotoSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MIME_TYPE,
} from '../../../src/platform/photoFormat';
import type { PhotosAdapter } from '../../../src/platform/types';
import { controlsStore } from '../controls';
import { captureCameraScene } from './cameraScene';

const CACHE_NAME = 'preview.photos';

/** An in-memory index of the photos in Cache Storage, because `getPhotoUri` is synchronous. */
const storedPhotos = new Map<string, { blob: Blob; uri: string }>();

function indexPhoto(fileName: string, blob: Blob): void {
  storedPhotos.set(fileName, { blob, uri: URL.createObjectURL(blob) });
}

export async function loadStoredPhotos(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) indexPhoto(new URL(request.url).pathname.slice(1), await response.blob());
  }
}

function chooseFiles(maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, maxCount));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const { width, height } = getStoredPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: PHOTO_MIME_TYPE, quality: PHOTO_JPEG_QUALITY });
}

export const browserPhotos: PhotosAdapter = {
  async pickPhotos(source, maxCount) {
    const { camera, photoLibrary } = controlsStore.getValue().permissions;
    if (source === 'library') {
      if (photoLibrary === 'blocked') throw new PhotoError('permission_denied');
      return (await chooseFiles(maxCount)).map((file) => URL.createObjectURL(file));
    }
    if (camera === 'unavailable') throw new PhotoError('camera_unavailable');
    if (camera !== 'granted') throw new PhotoError('permission_denied');
    return [captureCameraScene()];
  },

  async storePhoto(sourceUri, fileName) {
    try {
      const blob = await encodeJpeg(sourceUri);
      await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(blob));
      indexPhoto(fileName, blob);
    } catch (error) {
      throw new PhotoError('unreadable', { cause: error });
    }
  },

  getPhotoUri: (fileName) => storedPhotos.get(fileName)?.uri ?? 'data:,',

  async appendPhotoPart(formData, fieldName, fileName) {
    const photo = storedPhotos.get(fileName);
    if (!photo) throw new PhotoError('missing');
    formData.append(fieldName, photo.blob, fileName);
  },

  listPhotoFileNames: async () => [...storedPhotos.keys()],

  async deletePhoto(fileName) {
    const photo = storedPhotos.get(fileName);
    if (photo) URL.revokeObjectURL(photo.uri);
    storedPhotos.delete(fileName);
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
  },
};
