import { PhotoError } from '../../src/platform/errors';
import type { PhotoSource } from '../../src/platform/types';

/** The picker returns one photo. A multipart part is the photo's file name. */
export function createFakePhotos() {
  const fileNames = new Set<string>();

  return {
    fileNames,
    pickPhotos: jest.fn(async (source: PhotoSource, _maxCount: number) => [
      `file:///cache/${source}.jpg`,
    ]),
    storePhoto: jest.fn(async (_sourceUri: string, fileName: string) => {
      fileNames.add(fileName);
    }),
    getPhotoUri: jest.fn((fileName: string) => `file:///documents/photos/${fileName}`),
    appendPhotoPart: jest.fn(async (formData: FormData, fieldName: string, fileName: string) => {
      if (!fileNames.has(fileName)) throw new PhotoError('missing');
      formData.append(fieldName, fileName);
    }),
    listPhotoFileNames: jest.fn(async () => [...fileNames]),
    deletePhoto: jest.fn(async (fileName: string) => {
      fileNames.delete(fileName);
    }),
  };
}
