import { generatedApi } from './generated/endpoints';

/** Everything that shows a contribution, a total or a balance. */
const CONTRIBUTION_TAGS = [
  'account',
  'activity',
  'contributions',
  'events',
  'groups',
  'leaderboards',
  'milestones',
  'reports',
  'stats',
] as const;

const REPORT_TAGS = ['reports', 'activity'] as const;

/** Everything that shows another user or their content. */
const BLOCK_TAGS = [
  'activity',
  'contributions',
  'events',
  'groups',
  'leaderboards',
  'moderation',
  'notifications',
  'reports',
] as const;

/** For the queue's requests: a failed attempt is retried, and must not cause refetches each time. */
function invalidateOnSuccess<Tag>(tags: readonly Tag[]): (result: unknown) => readonly Tag[] {
  return (result) => (result ? tags : []);
}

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

      // Map
      reportPresence: { invalidatesTags: [] },

      // Contributions
      createContribution: { invalidatesTags: invalidateOnSuccess(CONTRIBUTION_TAGS) },
      updateContribution: { invalidatesTags: CONTRIBUTION_TAGS },
      deleteContribution: { invalidatesTags: CONTRIBUTION_TAGS },
      getRoute: { providesTags: [] },

      // Reports
      createReport: { invalidatesTags: invalidateOnSuccess(REPORT_TAGS) },
      createReportCleanup: { invalidatesTags: invalidateOnSuccess(CONTRIBUTION_TAGS) },
      claimReport: { invalidatesTags: REPORT_TAGS },
      releaseClaim: { invalidatesTags: REPORT_TAGS },
      deleteReport: { invalidatesTags: REPORT_TAGS },

      // Groups
      updateGroup: { invalidatesTags: ['groups', 'events', 'leaderboards', 'activity'] },
      joinGroup: { invalidatesTags: ['groups', 'events', 'leaderboards'] },
      leaveGroup: {
        invalidatesTags: ['groups', 'events', 'leaderboards', 'activity', 'contributions'],
      },
      closeGroup: {
        invalidatesTags: ['groups', 'events', 'leaderboards', 'activity', 'notifications'],
      },
      approveJoinRequest: { invalidatesTags: ['groups', 'notifications'] },
      declineJoinRequest: { invalidatesTags: ['groups', 'notifications'] },
      updateGroupMember: { invalidatesTags: ['groups', 'events'] },
      removeGroupMember: { invalidatesTags: ['groups', 'events'] },

      // Events
      createEvent: { invalidatesTags: ['events', 'activity'] },
      updateEvent: { invalidatesTags: ['events', 'activity'] },
      cancelEvent: { invalidatesTags: ['events', 'activity'] },
      exportEventCalendar: { providesTags: [] },

      // Milestones
      claimMilestoneCelebrations: { invalidatesTags: invalidateOnSuccess(['milestones'] as const) },

      // Attendance
      checkInToEvent: { invalidatesTags: ['events', 'contributions', 'groups'] },
      getEventRecap: { providesTags: ['events', 'contributions'] },
      listEventContributions: { providesTags: ['events', 'contributions'] },
      listEventPhotos: { providesTags: ['events', 'contributions'] },
      exportEventAttendance: { providesTags: [] },
      exportGroupAttendance: { providesTags: [] },

      // Rewards
      createRedemption: { invalidatesTags: ['rewards', 'account'] },
      listPointsEntries: { providesTags: ['rewards', 'contributions'] },
      lookUpRedemptionCode: { invalidatesTags: [] },
      markRedemptionUsed: { invalidatesTags: [] },

      // Moderation
      createFlag: { invalidatesTags: [] },
      blockUser: { invalidatesTags: BLOCK_TAGS },
      unblockUser: { invalidatesTags: BLOCK_TAGS },
    },
  });
}
