import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import { PhotoError } from '../../platform/errors';
import type { PhotoErrorCode, PhotoSource } from '../../platform/types';
import { useAppDispatch } from '../../store/hooks';
import { photoImportEnded, photoImportStarted } from '../../store/photoImportSlice';
import { generateId } from '../../utils/generateId';

const UNREADABLE_MESSAGE = "Couldn't add that photo. Try another one, or free up some storage.";

const ERROR_MESSAGES: Record<PhotoErrorCode, string> = {
  permission_denied: "Your phone didn't allow that. Check Stoopsweep's permissions in Settings.",
  camera_unavailable: "The camera isn't available. Choose a photo from your library instead.",
  unreadable: UNREADABLE_MESSAGE,
  missing: UNREADABLE_MESSAGE,
};

export interface PhotoImportOptions {
  maxCount: number;
  /** Receives the file names of the stored photos. Not called when the user cancels. */
  onPick: (fileNames: string[]) => void;
}

interface PhotoImport {
  importPhotos: (source: PhotoSource) => Promise<void>;
  isProcessing: boolean;
  errorMessage: string | null;
}

/** Opens a system picker and stores its photos, resized, on the device. */
export function usePhotoImport({ maxCount, onPick }: PhotoImportOptions): PhotoImport {
  const dispatch = useAppDispatch();
  const { photos } = usePlatform();
  const [isProcessing, setIsProcessing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The form can change while the picker is open, so the result goes to the latest callback.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });

  function reportError(error: unknown): void {
    setErrorMessage(error instanceof PhotoError ? ERROR_MESSAGES[error.code] : UNREADABLE_MESSAGE);
  }

  /** Stores one photo at a time, which bounds memory. An unreadable one does not stop the rest. */
  async function storePhotos(sourceUris: string[]): Promise<void> {
    dispatch(photoImportStarted());
    const fileNames: string[] = [];
    for (const sourceUri of sourceUris) {
      const fileName = `${generateId()}.jpg`;
      await photos
        .storePhoto(sourceUri, fileName)
        .then(() => fileNames.push(fileName), reportError);
    }
    if (fileNames.length > 0) onPickRef.current(fileNames);
    dispatch(photoImportEnded());
  }

  async function importPhotos(source: PhotoSource): Promise<void> {
    setErrorMessage(null);
    setIsProcessing(true);
    await photos.pickPhotos(source, maxCount).then(storePhotos, reportError);
    setIsProcessing(false);
  }

  return { importPhotos, isProcessing, errorMessage };
}
