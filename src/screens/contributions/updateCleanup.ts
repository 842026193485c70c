import { cacheContribution } from '../../api/cacheContribution';
import { generatedApi, type ContributionRead } from '../../api/generated/endpoints';
import { uploadPhoto } from '../../api/uploadPhoto';
import type { CleanupInput } from '../../components/contributions/cleanupValues';
import type { AppThunk } from '../../store/types';
import { isLocalPhoto } from '../../utils/photoReference';

/** Uploads the new photos of an acknowledged cleanup, and saves its changes. */
export function updateCleanup(
  contribution: ContributionRead,
  { position, photos, ...fields }: CleanupInput,
): AppThunk<Promise<ContributionRead>> {
  return async (dispatch) => {
    const photoUrls = await Promise.all(
      photos.map((photo) => (isLocalPhoto(photo) ? dispatch(uploadPhoto(photo)) : photo)),
    );
    const hasMoved = position.lat !== contribution.lat || position.lng !== contribution.lng;
    const request = generatedApi.endpoints.updateContribution.initiate(
      {
        contributionId: contribution.id,
        contributionUpdate: { ...fields, ...(hasMoved && position), photoUrls },
      },
      { track: false },
    );
    const updatedContribution = await dispatch(request).unwrap();
    dispatch(cacheContribution(updatedContribution));
    return updatedContribution;
  };
}
