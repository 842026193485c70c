import type { LocationErrorCode, PhotoErrorCode } from './types';

export class LocationError extends Error {
  constructor(readonly code: LocationErrorCode) {
    super(`Location request failed with code "${code}"`);
    this.name = 'LocationError';
  }
}

export class PhotoError extends Error {
  constructor(
    readonly code: PhotoErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Photo operation failed with code "${code}"`, options);
    this.name = 'PhotoError';
  }
}
