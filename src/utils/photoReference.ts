/** A photo is referenced by its file name on the device until it is uploaded, then by its URL. */
export function isLocalPhoto(photo: string): boolean {
  return !photo.includes('/');
}

/** The server stores a thumbnail beside each photo. Returns a thumbnail's URL unchanged. */
export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.replace(/(-thumbnail)?\.jpg$/, '-thumbnail.jpg');
}
