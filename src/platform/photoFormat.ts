const MAX_PHOTO_DIMENSION = 1600;

export const PHOTO_MIME_TYPE = 'image/jpeg';
export const PHOTO_JPEG_QUALITY = 0.8;

interface PixelSize {
  width: number;
  height: number;
}

/** Scales a size down so that its longer side is at most `MAX_PHOTO_DIMENSION`. Never upscales. */
export function getStoredPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
