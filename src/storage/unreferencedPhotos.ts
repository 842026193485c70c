import type { PhotosAdapter } from '../platform/types';
import { readAllAccountValues } from './accountStorage';

/**
 * Deletes the local photos that no queue item or draft of any account names. It searches the
 * serialized text, so a value that this release cannot parse still keeps its photos. Must not run
 * while a form is open, because a form holds photos that are not stored yet.
 */
export async function deleteUnreferencedPhotos(photos: PhotosAdapter): Promise<void> {
  const fileNames = await photos.listPhotoFileNames();
  if (fileNames.length === 0) return;

  const storedValues = await readAllAccountValues();
  const unreferencedFileNames = fileNames.filter(
    (fileName) => !storedValues.some((text) => text.includes(fileName)),
  );
  await Promise.all(unreferencedFileNames.map((fileName) => photos.deletePhoto(fileName)));
}
