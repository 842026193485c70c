/** A photo is referenced by its file name on the device until it is uploaded, then by its URL. */
export function isLocalPhoto(photo: string): boolean {
  return !photo.includes('/');
}
