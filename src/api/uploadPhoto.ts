import { PhotoError } from '../platform/errors';
import type { AppThunk } from '../store/types';
import type { ApiError } from './apiError';
import { generatedApi, type BodyUploadMedia } from './generated/endpoints';

/** Uploads a local photo and resolves with its URL. Rejects with an `ApiError`. Safe to repeat. */
export function uploadPhoto(fileName: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { platform }) => {
    const formData = new FormData();
    formData.append('id', fileName.replace(/\.\w+$/, ''));
    try {
      await platform.photos.appendPhotoPart(formData, 'file', fileName);
    } catch (error) {
      if (!(error instanceof PhotoError)) throw error;
      const apiError: ApiError = { code: 'photo_missing', status: null, message: error.message };
      return Promise.reject(apiError);
    }

    // The generator types a multipart body as a plain object, but passes it to axios unchanged.
    const bodyUploadMedia = formData as unknown as BodyUploadMedia;
    const request = generatedApi.endpoints.uploadMedia.initiate(
      { bodyUploadMedia },
      { track: false },
    );
    const media = await dispatch(request).unwrap();
    return media.url;
  };
}
