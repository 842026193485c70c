import { generatedApi } from './generated/endpoints';

/**
 * A generated query provides the OpenAPI tag of its route, and a generated mutation invalidates it.
 * An entry here replaces that default, so it must list the endpoint's own tag too.
 */
export function applyCacheTags(): void {
  generatedApi.enhanceEndpoints({
    endpoints: {
      // Accounts
      requestSignInCode: { invalidatesTags: [] },
      verifySignInCode: { invalidatesTags: [] },
      signOut: { invalidatesTags: [] },
      joinCampaign: { invalidatesTags: ['account', 'campaigns'] },

      // Contributions

      // Reports

      // Groups

      // Events

      // Attendance

      // Rewards

      // Moderation
    },
  });
}
