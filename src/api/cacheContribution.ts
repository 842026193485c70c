import type { UnknownAction } from '@reduxjs/toolkit';

import { generatedApi, type ContributionRead } from './generated/endpoints';

/** Puts a mutation's result in the cache, so that the detail page shows it without a request. */
export function cacheContribution(contribution: ContributionRead): UnknownAction {
  return generatedApi.util.upsertQueryEntries([
    {
      endpointName: 'getContribution',
      arg: { contributionId: contribution.id },
      value: contribution,
    },
  ]);
}
