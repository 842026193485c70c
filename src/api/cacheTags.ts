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

      // Attendance
      checkInToEvent: { invalidatesTags: ['events', 'contributions', 'groups'] },
      getEventRecap: { providesTags: ['events', 'contributions'] },
      listEventContributions: { providesTags: ['events', 'contributions'] },
      listEventPhotos: { providesTags: ['events', 'contributions'] },
      exportEventAttendance: { providesTags: [] },
      exportGroupAttendance: { providesTags: [] },

      // Rewards

      // Moderation
    },
  });
}
