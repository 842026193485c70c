import type { ContributionCreate, ContributionRead } from '../../src/api/generated/endpoints';
import { buildContribution } from '../factories/contributions';
import { buildId } from '../factories/ids';
import type { FakeApi } from './createFakeApi';

/** Makes `api` accept photos and contributions, and serve any contribution by its id. */
export function acceptContributions(api: FakeApi, overrides: Partial<ContributionRead> = {}): void {
  api.on('POST /media', {
    id: buildId(9004),
    url: '/media/photo.jpg',
    thumbnailUrl: '/media/photo-thumbnail.jpg',
  });
  api.on('POST /contributions', ({ body }) =>
    buildContribution({ id: (body as ContributionCreate).id, ...overrides }),
  );
  api.on('GET /contributions/:id', ({ params }) =>
    buildContribution({ id: params.id, ...overrides }),
  );
}
