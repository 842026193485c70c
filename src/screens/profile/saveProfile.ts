import * as z from 'zod';

import { generatedApi, type UserRead } from '../../api/generated/endpoints';
import { uploadPhoto } from '../../api/uploadPhoto';
import type { AppThunk } from '../../store/types';
import { displayNameSchema } from '../../utils/displayName';
import { isLocalPhoto } from '../../utils/photoReference';

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  /** The current avatar's URL, the file name of a new photo, or null for none. */
  photo: z.string().nullable(),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

const { updateMe, updateAvatar, deleteAvatar } = generatedApi.endpoints;

/** Sends the values that differ from `user`. Rejects with an `ApiError`. Safe to repeat. */
export function saveProfile(
  user: UserRead,
  { displayName, photo }: ProfileFormValues,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    if (displayName !== user.displayName) {
      await dispatch(updateMe.initiate({ userUpdate: { displayName } })).unwrap();
    }
    if (photo !== null && isLocalPhoto(photo)) {
      const photoUrl = await dispatch(uploadPhoto(photo));
      await dispatch(updateAvatar.initiate({ avatarUpdate: { photoUrl } })).unwrap();
      // A file that remains is deleted at the next start.
      await Promise.allSettled([platform.photos.deletePhoto(photo)]);
    } else if (photo === null && user.avatarUrl !== null) {
      await dispatch(deleteAvatar.initiate()).unwrap();
    }
  };
}
