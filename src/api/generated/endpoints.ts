import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "account",
  "account-deletion",
  "activity",
  "events",
  "campaigns",
  "geo",
  "groups",
  "leaderboards",
  "milestones",
  "moderation",
  "notifications",
  "reports",
  "rewards",
  "media",
  "stats",
  "contributions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account-deletion"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["account"],
      }),
      getMapActivity: build.query<
        GetMapActivityApiResponse,
        GetMapActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/map`,
          params: {
            west: queryArg.west,
            south: queryArg.south,
            east: queryArg.east,
            north: queryArg.north,
            campaignId: queryArg.campaignId,
            includeCleanups: queryArg.includeCleanups,
            includeReports: queryArg.includeReports,
            includeEvents: queryArg.includeEvents,
            zoom: queryArg.zoom,
            period: queryArg.period,
          },
        }),
        providesTags: ["activity"],
      }),
      listStackedItems: build.query<
        ListStackedItemsApiResponse,
        ListStackedItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/map/items`,
          params: {
            campaignId: queryArg.campaignId,
            includeCleanups: queryArg.includeCleanups,
            includeReports: queryArg.includeReports,
            includeEvents: queryArg.includeEvents,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            gridZoom: queryArg.gridZoom,
            cells: queryArg.cells,
            period: queryArg.period,
          },
        }),
        providesTags: ["activity"],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            campaignId: queryArg.campaignId,
            includeCleanups: queryArg.includeCleanups,
            includeReports: queryArg.includeReports,
            includeEvents: queryArg.includeEvents,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["activity"],
      }),
      listPresences: build.query<ListPresencesApiResponse, ListPresencesApiArg>(
        {
          query: (queryArg) => ({
            url: `/presences`,
            params: {
              west: queryArg.west,
              south: queryArg.south,
              east: queryArg.east,
              north: queryArg.north,
              campaignId: queryArg.campaignId,
            },
          }),
          providesTags: ["activity"],
        },
      ),
      reportPresence: build.mutation<
        ReportPresenceApiResponse,
        ReportPresenceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/presence`,
          method: "PUT",
          body: queryArg.presenceReport,
        }),
        invalidatesTags: ["activity"],
      }),
      checkInToEvent: build.mutation<
        CheckInToEventApiResponse,
        CheckInToEventApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/checkin`,
          method: "POST",
          body: queryArg.proof,
        }),
        invalidatesTags: ["events"],
      }),
      getCurrentCheckIn: build.query<
        GetCurrentCheckInApiResponse,
        GetCurrentCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/me/checkin`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["events"],
      }),
      listEventRoster: build.query<
        ListEventRosterApiResponse,
        ListEventRosterApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/roster`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      checkInAttendee: build.mutation<
        CheckInAttendeeApiResponse,
        CheckInAttendeeApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/roster/${encodeURIComponent(String(queryArg.userId))}/checkin`,
          method: "PUT",
        }),
        invalidatesTags: ["events"],
      }),
      undoCheckIn: build.mutation<UndoCheckInApiResponse, UndoCheckInApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/roster/${encodeURIComponent(String(queryArg.userId))}/checkin`,
          method: "DELETE",
        }),
        invalidatesTags: ["events"],
      }),
      getEventRecap: build.query<GetEventRecapApiResponse, GetEventRecapApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${encodeURIComponent(String(queryArg.eventId))}/recap`,
          }),
          providesTags: ["events"],
        },
      ),
      listEventContributions: build.query<
        ListEventContributionsApiResponse,
        ListEventContributionsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/contributions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      listEventPhotos: build.query<
        ListEventPhotosApiResponse,
        ListEventPhotosApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/photos`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      exportEventAttendance: build.query<
        ExportEventAttendanceApiResponse,
        ExportEventAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/attendance.csv`,
        }),
        providesTags: ["events"],
      }),
      exportGroupAttendance: build.query<
        ExportGroupAttendanceApiResponse,
        ExportGroupAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/attendance.csv`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["events"],
      }),
      getServerConfig: build.query<
        GetServerConfigApiResponse,
        GetServerConfigApiArg
      >({
        query: () => ({ url: `/config` }),
        providesTags: ["account"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/request`,
          method: "POST",
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ["account"],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.signInCodeVerification,
        }),
        invalidatesTags: ["account"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["account"],
      }),
      updateAvatar: build.mutation<UpdateAvatarApiResponse, UpdateAvatarApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/avatar`,
            method: "PUT",
            body: queryArg.avatarUpdate,
          }),
          invalidatesTags: ["account"],
        },
      ),
      deleteAvatar: build.mutation<DeleteAvatarApiResponse, DeleteAvatarApiArg>(
        {
          query: () => ({ url: `/me/avatar`, method: "DELETE" }),
          invalidatesTags: ["account"],
        },
      ),
      listCampaigns: build.query<ListCampaignsApiResponse, ListCampaignsApiArg>(
        {
          query: () => ({ url: `/campaigns` }),
          providesTags: ["campaigns"],
        },
      ),
      getCampaign: build.query<GetCampaignApiResponse, GetCampaignApiArg>({
        query: (queryArg) => ({
          url: `/campaigns/${encodeURIComponent(String(queryArg.campaignId))}`,
        }),
        providesTags: ["campaigns"],
      }),
      joinCampaign: build.mutation<JoinCampaignApiResponse, JoinCampaignApiArg>(
        {
          query: (queryArg) => ({
            url: `/campaigns/${encodeURIComponent(String(queryArg.campaignId))}/join`,
            method: "POST",
          }),
          invalidatesTags: ["campaigns"],
        },
      ),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["events"],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          method: "POST",
          body: queryArg.eventCreate,
        }),
        invalidatesTags: ["events"],
      }),
      listGroupEvents: build.query<
        ListGroupEventsApiResponse,
        ListGroupEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/events`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      listMyEvents: build.query<ListMyEventsApiResponse, ListMyEventsApiArg>({
        query: (queryArg) => ({
          url: `/me/events`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        }),
        providesTags: ["events"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: "PUT",
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: ["events"],
      }),
      cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/cancel`,
          method: "POST",
          body: queryArg.eventCancellation,
        }),
        invalidatesTags: ["events"],
      }),
      saveRsvp: build.mutation<SaveRsvpApiResponse, SaveRsvpApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/rsvp`,
          method: "POST",
          body: queryArg.rsvpUpdate,
        }),
        invalidatesTags: ["events"],
      }),
      cancelRsvp: build.mutation<CancelRsvpApiResponse, CancelRsvpApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/rsvp`,
          method: "DELETE",
        }),
        invalidatesTags: ["events"],
      }),
      listEventAttendees: build.query<
        ListEventAttendeesApiResponse,
        ListEventAttendeesApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/attendees`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      exportEventCalendar: build.query<
        ExportEventCalendarApiResponse,
        ExportEventCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/calendar.ics`,
        }),
        providesTags: ["events"],
      }),
      listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
        query: (queryArg) => ({
          url: `/areas`,
          params: {
            kind: queryArg.kind,
            query: queryArg.query,
            campaignId: queryArg.campaignId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["geo"],
      }),
      listAreaOutlines: build.query<
        ListAreaOutlinesApiResponse,
        ListAreaOutlinesApiArg
      >({
        query: (queryArg) => ({
          url: `/areas/outlines`,
          params: {
            kind: queryArg.kind,
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["geo"],
      }),
      getArea: build.query<GetAreaApiResponse, GetAreaApiArg>({
        query: (queryArg) => ({
          url: `/areas/${encodeURIComponent(String(queryArg.areaId))}`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["geo"],
      }),
      searchAddresses: build.query<
        SearchAddressesApiResponse,
        SearchAddressesApiArg
      >({
        query: (queryArg) => ({
          url: `/geocode`,
          params: {
            query: queryArg.query,
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["geo"],
      }),
      reverseGeocode: build.query<
        ReverseGeocodeApiResponse,
        ReverseGeocodeApiArg
      >({
        query: (queryArg) => ({
          url: `/geocode/reverse`,
          method: "POST",
          body: queryArg.reverseGeocodeRequest,
        }),
        providesTags: ["geo"],
      }),
      updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: "PUT",
          body: queryArg.groupUpdate,
        }),
        invalidatesTags: ["groups"],
      }),
      getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        }),
        providesTags: ["groups"],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["groups"],
      }),
      closeGroup: build.mutation<CloseGroupApiResponse, CloseGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["groups"],
      }),
      removeGroupMember: build.mutation<
        RemoveGroupMemberApiResponse,
        RemoveGroupMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["groups"],
      }),
      updateGroupMember: build.mutation<
        UpdateGroupMemberApiResponse,
        UpdateGroupMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PATCH",
          body: queryArg.memberUpdate,
        }),
        invalidatesTags: ["groups"],
      }),
      listMyGroups: build.query<ListMyGroupsApiResponse, ListMyGroupsApiArg>({
        query: (queryArg) => ({
          url: `/me/groups`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["groups"],
      }),
      searchGroups: build.query<SearchGroupsApiResponse, SearchGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            query: queryArg.query,
            campaignId: queryArg.campaignId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["groups"],
      }),
      createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          method: "POST",
          body: queryArg.groupCreate,
        }),
        invalidatesTags: ["groups"],
      }),
      listSuggestedGroups: build.query<
        ListSuggestedGroupsApiResponse,
        ListSuggestedGroupsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/suggested-groups`,
          params: {
            areaId: queryArg.areaId,
            campaignId: queryArg.campaignId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["groups"],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join`,
          method: "POST",
        }),
        invalidatesTags: ["groups"],
      }),
      withdrawJoinRequest: build.mutation<
        WithdrawJoinRequestApiResponse,
        WithdrawJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-request`,
          method: "DELETE",
        }),
        invalidatesTags: ["groups"],
      }),
      listJoinRequests: build.query<
        ListJoinRequestsApiResponse,
        ListJoinRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["groups"],
      }),
      approveJoinRequest: build.mutation<
        ApproveJoinRequestApiResponse,
        ApproveJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests/${encodeURIComponent(String(queryArg.userId))}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["groups"],
      }),
      declineJoinRequest: build.mutation<
        DeclineJoinRequestApiResponse,
        DeclineJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests/${encodeURIComponent(String(queryArg.userId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["groups"],
      }),
      listGroupMembers: build.query<
        ListGroupMembersApiResponse,
        ListGroupMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["groups"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboard`,
          params: {
            subject: queryArg.subject,
            period: queryArg.period,
            boroughId: queryArg.boroughId,
            campaignId: queryArg.campaignId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      listLeaderboardBoroughs: build.query<
        ListLeaderboardBoroughsApiResponse,
        ListLeaderboardBoroughsApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboard/boroughs`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      getMyRank: build.query<GetMyRankApiResponse, GetMyRankApiArg>({
        query: (queryArg) => ({
          url: `/leaderboard/me`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      getGroupRank: build.query<GetGroupRankApiResponse, GetGroupRankApiArg>({
        query: (queryArg) => ({
          url: `/leaderboard/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        }),
        providesTags: ["leaderboards"],
      }),
      listMilestoneLadders: build.query<
        ListMilestoneLaddersApiResponse,
        ListMilestoneLaddersApiArg
      >({
        query: (queryArg) => ({
          url: `/milestones`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["milestones"],
      }),
      claimMilestoneCelebrations: build.mutation<
        ClaimMilestoneCelebrationsApiResponse,
        ClaimMilestoneCelebrationsApiArg
      >({
        query: (queryArg) => ({
          url: `/milestones/celebrations`,
          method: "POST",
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        invalidatesTags: ["milestones"],
      }),
      createFlag: build.mutation<CreateFlagApiResponse, CreateFlagApiArg>({
        query: (queryArg) => ({
          url: `/flags`,
          method: "POST",
          body: queryArg.flagCreate,
        }),
        invalidatesTags: ["moderation"],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["moderation"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      getUnreadNotifications: build.query<
        GetUnreadNotificationsApiResponse,
        GetUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread` }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.markAllReadRequest,
        }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/notifications/preferences` }),
        providesTags: ["notifications"],
      }),
      updateNotificationPreferences: build.mutation<
        UpdateNotificationPreferencesApiResponse,
        UpdateNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/preferences`,
          method: "PATCH",
          body: queryArg.notificationPreferencesUpdate,
        }),
        invalidatesTags: ["notifications"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportCreate,
          }),
          invalidatesTags: ["reports"],
        },
      ),
      listUnresolvedReports: build.query<
        ListUnresolvedReportsApiResponse,
        ListUnresolvedReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            west: queryArg.west,
            south: queryArg.south,
            east: queryArg.east,
            north: queryArg.north,
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["reports"],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}`,
        }),
        providesTags: ["reports"],
      }),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.reportId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["reports"],
        },
      ),
      claimReport: build.mutation<ClaimReportApiResponse, ClaimReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/claim`,
          method: "POST",
        }),
        invalidatesTags: ["reports"],
      }),
      releaseClaim: build.mutation<ReleaseClaimApiResponse, ReleaseClaimApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/claim`,
            method: "DELETE",
          }),
          invalidatesTags: ["reports"],
        },
      ),
      createReportCleanup: build.mutation<
        CreateReportCleanupApiResponse,
        CreateReportCleanupApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/cleanup`,
          method: "POST",
          body: queryArg.reportCleanupCreate,
        }),
        invalidatesTags: ["reports"],
      }),
      listMyReports: build.query<ListMyReportsApiResponse, ListMyReportsApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/reports`,
            params: {
              campaignId: queryArg.campaignId,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["reports"],
        },
      ),
      listMyClaims: build.query<ListMyClaimsApiResponse, ListMyClaimsApiArg>({
        query: () => ({ url: `/me/claims` }),
        providesTags: ["reports"],
      }),
      listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
        query: (queryArg) => ({
          url: `/offers`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["rewards"],
      }),
      getRewardsAccount: build.query<
        GetRewardsAccountApiResponse,
        GetRewardsAccountApiArg
      >({
        query: () => ({ url: `/me/rewards` }),
        providesTags: ["rewards"],
      }),
      listPointsEntries: build.query<
        ListPointsEntriesApiResponse,
        ListPointsEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/points`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["rewards"],
      }),
      createRedemption: build.mutation<
        CreateRedemptionApiResponse,
        CreateRedemptionApiArg
      >({
        query: (queryArg) => ({
          url: `/redemptions`,
          method: "POST",
          body: queryArg.redemptionCreate,
        }),
        invalidatesTags: ["rewards"],
      }),
      getRedemption: build.query<GetRedemptionApiResponse, GetRedemptionApiArg>(
        {
          query: (queryArg) => ({
            url: `/redemptions/${encodeURIComponent(String(queryArg.redemptionId))}`,
          }),
          providesTags: ["rewards"],
        },
      ),
      lookUpRedemptionCode: build.mutation<
        LookUpRedemptionCodeApiResponse,
        LookUpRedemptionCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/redemptions/lookup`,
          method: "POST",
          body: queryArg.codeLookup,
        }),
        invalidatesTags: ["rewards"],
      }),
      markRedemptionUsed: build.mutation<
        MarkRedemptionUsedApiResponse,
        MarkRedemptionUsedApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/redemptions/${encodeURIComponent(String(queryArg.redemptionId))}/use`,
          method: "POST",
          body: queryArg.redemptionUse,
        }),
        invalidatesTags: ["rewards"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.bodyUploadMedia,
        }),
        invalidatesTags: ["media"],
      }),
      getStats: build.query<GetStatsApiResponse, GetStatsApiArg>({
        query: (queryArg) => ({
          url: `/stats`,
          params: {
            areaId: queryArg.areaId,
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["stats"],
      }),
      listRankedAreas: build.query<
        ListRankedAreasApiResponse,
        ListRankedAreasApiArg
      >({
        query: (queryArg) => ({
          url: `/stats/areas`,
          params: {
            kind: queryArg.kind,
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["stats"],
      }),
      createContribution: build.mutation<
        CreateContributionApiResponse,
        CreateContributionApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions`,
          method: "POST",
          body: queryArg.contributionCreate,
        }),
        invalidatesTags: ["contributions"],
      }),
      getContribution: build.query<
        GetContributionApiResponse,
        GetContributionApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/${encodeURIComponent(String(queryArg.contributionId))}`,
        }),
        providesTags: ["contributions"],
      }),
      updateContribution: build.mutation<
        UpdateContributionApiResponse,
        UpdateContributionApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/${encodeURIComponent(String(queryArg.contributionId))}`,
          method: "PATCH",
          body: queryArg.contributionUpdate,
        }),
        invalidatesTags: ["contributions"],
      }),
      deleteContribution: build.mutation<
        DeleteContributionApiResponse,
        DeleteContributionApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/${encodeURIComponent(String(queryArg.contributionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["contributions"],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({
          url: `/contributions/${encodeURIComponent(String(queryArg.contributionId))}/route`,
        }),
        providesTags: ["contributions"],
      }),
      listMyContributions: build.query<
        ListMyContributionsApiResponse,
        ListMyContributionsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/contributions`,
          params: {
            campaignId: queryArg.campaignId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      getDailyPoints: build.query<
        GetDailyPointsApiResponse,
        GetDailyPointsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/daily-points`,
          params: {
            campaignId: queryArg.campaignId,
          },
        }),
        providesTags: ["contributions"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type GetMapActivityApiResponse =
  /** status 200 Successful Response */ MapActivity;
export type GetMapActivityApiArg = {
  west: number;
  south: number;
  east: number;
  north: number;
  campaignId: string;
  includeCleanups?: boolean;
  includeReports?: boolean;
  includeEvents?: boolean;
  zoom: number;
  /** Applies to cleanups and reports. */
  period?: MapPeriod;
};
export type ListStackedItemsApiResponse =
  /** status 200 Successful Response */ ActivityPage;
export type ListStackedItemsApiArg = {
  campaignId: string;
  includeCleanups?: boolean;
  includeReports?: boolean;
  includeEvents?: boolean;
  cursor?: string | null;
  limit?: number;
  gridZoom: number;
  /** Up to 9 comma-separated `cell` values of one map response. */
  cells: string;
  period?: MapPeriod;
};
export type ListFeedApiResponse =
  /** status 200 Successful Response */ ActivityPage;
export type ListFeedApiArg = {
  campaignId: string;
  includeCleanups?: boolean;
  includeReports?: boolean;
  includeEvents?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type ListPresencesApiResponse =
  /** status 200 Successful Response */ PresencePage;
export type ListPresencesApiArg = {
  west: number;
  south: number;
  east: number;
  north: number;
  campaignId: string;
};
export type ReportPresenceApiResponse = unknown;
export type ReportPresenceApiArg = {
  presenceReport: PresenceReport;
};
export type CheckInToEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type CheckInToEventApiArg = {
  eventId: string;
  proof:
    | ({
        method: "gps";
      } & GpsCheckIn)
    | ({
        method: "code";
      } & CodeCheckIn);
};
export type GetCurrentCheckInApiResponse =
  /** status 200 Successful Response */ CurrentCheckIn;
export type GetCurrentCheckInApiArg = {
  campaignId: string;
};
export type ListEventRosterApiResponse =
  /** status 200 Successful Response */ RosterPage;
export type ListEventRosterApiArg = {
  eventId: string;
  query?: string;
  cursor?: string | null;
  limit?: number;
};
export type CheckInAttendeeApiResponse = unknown;
export type CheckInAttendeeApiArg = {
  userId: string;
  eventId: string;
};
export type UndoCheckInApiResponse = unknown;
export type UndoCheckInApiArg = {
  userId: string;
  eventId: string;
};
export type GetEventRecapApiResponse =
  /** status 200 Successful Response */ EventRecap;
export type GetEventRecapApiArg = {
  eventId: string;
};
export type ListEventContributionsApiResponse =
  /** status 200 Successful Response */ ContributionPage;
export type ListEventContributionsApiArg = {
  eventId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListEventPhotosApiResponse =
  /** status 200 Successful Response */ EventPhotoPage;
export type ListEventPhotosApiArg = {
  eventId: string;
  cursor?: string | null;
  limit?: number;
};
export type ExportEventAttendanceApiResponse = unknown;
export type ExportEventAttendanceApiArg = {
  eventId: string;
};
export type ExportGroupAttendanceApiResponse = unknown;
export type ExportGroupAttendanceApiArg = {
  groupId: string;
  startDate: string;
  endDate: string;
};
export type GetServerConfigApiResponse =
  /** status 200 Successful Response */ ServerConfig;
export type GetServerConfigApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifySignInCodeApiArg = {
  signInCodeVerification: SignInCodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type UpdateAvatarApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateAvatarApiArg = {
  avatarUpdate: AvatarUpdate;
};
export type DeleteAvatarApiResponse =
  /** status 200 Successful Response */ UserRead;
export type DeleteAvatarApiArg = void;
export type ListCampaignsApiResponse =
  /** status 200 Successful Response */ CampaignPage;
export type ListCampaignsApiArg = void;
export type GetCampaignApiResponse =
  /** status 200 Successful Response */ CampaignRead;
export type GetCampaignApiArg = {
  campaignId: string;
};
export type JoinCampaignApiResponse =
  /** status 200 Successful Response */ UserRead;
export type JoinCampaignApiArg = {
  campaignId: string;
};
export type ListEventsApiResponse =
  /** status 200 Successful Response */ EventList;
export type ListEventsApiArg = {
  campaignId: string;
};
export type CreateEventApiResponse =
  /** status 201 Successful Response */ EventRead;
export type CreateEventApiArg = {
  eventCreate: EventCreate;
};
export type ListGroupEventsApiResponse =
  /** status 200 Successful Response */ EventPage;
export type ListGroupEventsApiArg = {
  groupId: string;
  period: EventPeriod;
  cursor?: string | null;
  limit?: number;
};
export type ListMyEventsApiResponse =
  /** status 200 Successful Response */ EventPage;
export type ListMyEventsApiArg = {
  period?: EventPeriod | null;
  cursor?: string | null;
  limit?: number;
};
export type GetEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdate: EventUpdate;
};
export type CancelEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type CancelEventApiArg = {
  eventId: string;
  eventCancellation: EventCancellation;
};
export type SaveRsvpApiResponse =
  /** status 200 Successful Response */ EventRead;
export type SaveRsvpApiArg = {
  eventId: string;
  rsvpUpdate: RsvpUpdate;
};
export type CancelRsvpApiResponse =
  /** status 200 Successful Response */ EventRead;
export type CancelRsvpApiArg = {
  eventId: string;
};
export type ListEventAttendeesApiResponse =
  /** status 200 Successful Response */ AttendeePage;
export type ListEventAttendeesApiArg = {
  eventId: string;
  cursor?: string | null;
  limit?: number;
};
export type ExportEventCalendarApiResponse = unknown;
export type ExportEventCalendarApiArg = {
  eventId: string;
};
export type ListAreasApiResponse =
  /** status 200 Successful Response */ AreaPage;
export type ListAreasApiArg = {
  kind?: AreaKind | null;
  query?: string;
  campaignId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListAreaOutlinesApiResponse =
  /** status 200 Successful Response */ AreaOutlinePage;
export type ListAreaOutlinesApiArg = {
  kind: AreaKind;
  campaignId: string;
};
export type GetAreaApiResponse = /** status 200 Successful Response */ AreaRead;
export type GetAreaApiArg = {
  areaId: string;
  campaignId: string;
};
export type SearchAddressesApiResponse =
  /** status 200 Successful Response */ GeocodePage;
export type SearchAddressesApiArg = {
  query: string;
  campaignId: string;
};
export type ReverseGeocodeApiResponse =
  /** status 200 Successful Response */ ReverseGeocodeRead;
export type ReverseGeocodeApiArg = {
  reverseGeocodeRequest: ReverseGeocodeRequest;
};
export type UpdateGroupApiResponse =
  /** status 200 Successful Response */ GroupRead;
export type UpdateGroupApiArg = {
  groupId: string;
  groupUpdate: GroupUpdate;
};
export type GetGroupApiResponse =
  /** status 200 Successful Response */ GroupRead;
export type GetGroupApiArg = {
  groupId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
};
export type CloseGroupApiResponse = unknown;
export type CloseGroupApiArg = {
  groupId: string;
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  groupId: string;
  userId: string;
};
export type UpdateGroupMemberApiResponse = unknown;
export type UpdateGroupMemberApiArg = {
  groupId: string;
  userId: string;
  memberUpdate: MemberUpdate;
};
export type ListMyGroupsApiResponse =
  /** status 200 Successful Response */ GroupPage;
export type ListMyGroupsApiArg = {
  campaignId: string;
};
export type SearchGroupsApiResponse =
  /** status 200 Successful Response */ GroupPage;
export type SearchGroupsApiArg = {
  query?: string;
  campaignId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateGroupApiResponse =
  /** status 201 Successful Response */ GroupRead;
export type CreateGroupApiArg = {
  groupCreate: GroupCreate;
};
export type ListSuggestedGroupsApiResponse =
  /** status 200 Successful Response */ GroupPage;
export type ListSuggestedGroupsApiArg = {
  areaId?: string | null;
  campaignId: string;
  cursor?: string | null;
  limit?: number;
};
export type JoinGroupApiResponse =
  /** status 200 Successful Response */ GroupRead;
export type JoinGroupApiArg = {
  groupId: string;
};
export type WithdrawJoinRequestApiResponse = unknown;
export type WithdrawJoinRequestApiArg = {
  groupId: string;
};
export type ListJoinRequestsApiResponse =
  /** status 200 Successful Response */ JoinRequestPage;
export type ListJoinRequestsApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
};
export type ApproveJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiArg = {
  groupId: string;
  userId: string;
};
export type DeclineJoinRequestApiResponse = unknown;
export type DeclineJoinRequestApiArg = {
  groupId: string;
  userId: string;
};
export type ListGroupMembersApiResponse =
  /** status 200 Successful Response */ MemberPage;
export type ListGroupMembersApiArg = {
  groupId: string;
  query?: string;
  cursor?: string | null;
  limit?: number;
};
export type GetLeaderboardApiResponse =
  /** status 200 Successful Response */ LeaderboardPage;
export type GetLeaderboardApiArg = {
  subject?: LeaderboardSubject;
  period?: Period;
  boroughId?: string | null;
  campaignId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListLeaderboardBoroughsApiResponse =
  /** status 200 Successful Response */ LeaderboardBoroughPage;
export type ListLeaderboardBoroughsApiArg = {
  campaignId: string;
};
export type GetMyRankApiResponse =
  /** status 200 Successful Response */ UserRankRead;
export type GetMyRankApiArg = {
  campaignId: string;
};
export type GetGroupRankApiResponse =
  /** status 200 Successful Response */ GroupRankRead;
export type GetGroupRankApiArg = {
  groupId: string;
};
export type ListMilestoneLaddersApiResponse =
  /** status 200 Successful Response */ MilestoneLadderPage;
export type ListMilestoneLaddersApiArg = {
  campaignId: string;
};
export type ClaimMilestoneCelebrationsApiResponse =
  /** status 200 Successful Response */ MilestonePage;
export type ClaimMilestoneCelebrationsApiArg = {
  campaignId: string;
};
export type CreateFlagApiResponse = unknown;
export type CreateFlagApiArg = {
  flagCreate: FlagCreate;
};
export type ListBlocksApiResponse =
  /** status 200 Successful Response */ BlockPage;
export type ListBlocksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadNotifications;
export type GetUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  markAllReadRequest: MarkAllReadRequest;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse = unknown;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferencesUpdate: NotificationPreferencesUpdate;
};
export type CreateReportApiResponse =
  /** status 201 Successful Response */ ReportRead;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type ListUnresolvedReportsApiResponse =
  /** status 200 Successful Response */ ReportPage;
export type ListUnresolvedReportsApiArg = {
  west: number;
  south: number;
  east: number;
  north: number;
  campaignId: string;
};
export type GetReportApiResponse =
  /** status 200 Successful Response */ ReportRead;
export type GetReportApiArg = {
  reportId: string;
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  reportId: string;
};
export type ClaimReportApiResponse =
  /** status 200 Successful Response */ ReportRead;
export type ClaimReportApiArg = {
  reportId: string;
};
export type ReleaseClaimApiResponse =
  /** status 200 Successful Response */ ReportRead;
export type ReleaseClaimApiArg = {
  reportId: string;
};
export type CreateReportCleanupApiResponse =
  /** status 201 Successful Response */ ContributionRead;
export type CreateReportCleanupApiArg = {
  reportId: string;
  reportCleanupCreate: ReportCleanupCreate;
};
export type ListMyReportsApiResponse =
  /** status 200 Successful Response */ ReportPage;
export type ListMyReportsApiArg = {
  campaignId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListMyClaimsApiResponse =
  /** status 200 Successful Response */ ReportPage;
export type ListMyClaimsApiArg = void;
export type ListOffersApiResponse =
  /** status 200 Successful Response */ OfferPage;
export type ListOffersApiArg = {
  campaignId: string;
};
export type GetRewardsAccountApiResponse =
  /** status 200 Successful Response */ RewardsAccountRead;
export type GetRewardsAccountApiArg = void;
export type ListPointsEntriesApiResponse =
  /** status 200 Successful Response */ PointsEntryPage;
export type ListPointsEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateRedemptionApiResponse =
  /** status 201 Successful Response */ RedemptionRead;
export type CreateRedemptionApiArg = {
  redemptionCreate: RedemptionCreate;
};
export type GetRedemptionApiResponse =
  /** status 200 Successful Response */ RedemptionRead;
export type GetRedemptionApiArg = {
  redemptionId: string;
};
export type LookUpRedemptionCodeApiResponse =
  /** status 200 Successful Response */ RedemptionRead;
export type LookUpRedemptionCodeApiArg = {
  codeLookup: CodeLookup;
};
export type MarkRedemptionUsedApiResponse =
  /** status 200 Successful Response */ RedemptionRead;
export type MarkRedemptionUsedApiArg = {
  redemptionId: string;
  redemptionUse: RedemptionUse;
};
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaRead;
export type UploadMediaApiArg = {
  bodyUploadMedia: BodyUploadMedia;
};
export type GetStatsApiResponse =
  /** status 200 Successful Response */ StatsRead;
export type GetStatsApiArg = {
  areaId?: string | null;
  campaignId: string;
};
export type ListRankedAreasApiResponse =
  /** status 200 Successful Response */ RankedAreaPage;
export type ListRankedAreasApiArg = {
  kind: AreaKind;
  campaignId: string;
};
export type CreateContributionApiResponse =
  /** status 201 Successful Response */ ContributionRead;
export type CreateContributionApiArg = {
  contributionCreate: ContributionCreate;
};
export type GetContributionApiResponse =
  /** status 200 Successful Response */ ContributionRead;
export type GetContributionApiArg = {
  contributionId: string;
};
export type UpdateContributionApiResponse =
  /** status 200 Successful Response */ ContributionRead;
export type UpdateContributionApiArg = {
  contributionId: string;
  contributionUpdate: ContributionUpdate;
};
export type DeleteContributionApiResponse = unknown;
export type DeleteContributionApiArg = {
  contributionId: string;
};
export type GetRouteApiResponse =
  /** status 200 Successful Response */ RouteRead;
export type GetRouteApiArg = {
  contributionId: string;
};
export type ListMyContributionsApiResponse =
  /** status 200 Successful Response */ ContributionPage;
export type ListMyContributionsApiArg = {
  campaignId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetDailyPointsApiResponse =
  /** status 200 Successful Response */ DailyPoints;
export type GetDailyPointsApiArg = {
  campaignId: string;
};
export type LocationShare = "off" | "logging" | "nearby";
export type UserRead = {
  id: string;
  identifier: string;
  displayName: string | null;
  avatarUrl: string | null;
  activeCampaignId: string | null;
  points: number;
  totalBags: number;
  totalPounds: number;
  locationShare: LocationShare;
  createdAt: string;
};
export type ErrorCode =
  | "invalid_input"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "id_conflict"
  | "payload_too_large"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "invalid_email"
  | "invalid_phone"
  | "sms_unavailable"
  | "sign_in_code_incorrect"
  | "sign_in_code_expired"
  | "sign_in_code_locked"
  | "account_suspended"
  | "account_deleted"
  | "display_name_is_identifier"
  | "campaign_ended"
  | "outside_region"
  | "photo_unreadable"
  | "photo_truncated"
  | "photo_too_many_pixels"
  | "photo_not_found"
  | "amount_required"
  | "photo_required"
  | "route_too_short"
  | "report_claimed"
  | "report_cleaned"
  | "report_expired"
  | "claim_limit_reached"
  | "organizer_required"
  | "membership_required"
  | "last_organizer"
  | "group_creator_protected"
  | "group_closed"
  | "group_has_members"
  | "group_name_taken"
  | "group_limit_reached"
  | "join_request_not_found"
  | "member_not_found"
  | "event_cancelled"
  | "event_ended"
  | "event_in_past"
  | "event_date_locked"
  | "event_full"
  | "check_in_too_early"
  | "check_in_too_far"
  | "check_in_poor_accuracy"
  | "check_in_code_incorrect"
  | "check_in_code_locked"
  | "already_checked_in"
  | "roster_closed"
  | "rewards_disabled"
  | "insufficient_points"
  | "offer_sold_out"
  | "offer_expired"
  | "offer_cost_changed"
  | "staff_required"
  | "redemption_code_unknown"
  | "redemption_lookup_locked"
  | "redemption_used"
  | "redemption_expired";
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type UserUpdate = {
  displayName?: string | null;
  locationShare?: LocationShare | null;
};
export type MapMarker = {
  cell: string;
  lat: number;
  lng: number;
  cleanupCount: number;
  reportCount: number;
  claimedReportCount: number;
  eventCount: number;
  /** Set when the cell holds exactly one item. */
  itemId: string | null;
};
export type MapRoute = {
  id: string;
  /** GeoJSON MultiLineString coordinates. */
  segments: number[][][];
};
export type MapActivity = {
  /** Lower than the requested zoom where the markers would be too many. */
  gridZoom: number;
  markers: MapMarker[];
  routes: MapRoute[];
};
export type MapPeriod = "24h" | "7d" | "all";
export type CleanupActivity = {
  id: string;
  lat: number;
  lng: number;
  locationLabel: string | null;
  neighborhoodName: string | null;
  occurredAt: string;
  kind: "cleanup";
  /** Null for a deleted account or a private group's cleanup. */
  authorName: string | null;
  bags: number;
  pounds: number;
  distanceM: number | null;
  routeOutline: number[][][] | null;
};
export type EventActivity = {
  id: string;
  lat: number;
  lng: number;
  locationLabel: string | null;
  neighborhoodName: string | null;
  occurredAt: string;
  kind: "event";
  title: string;
  groupName: string;
  /** Has the offset of the campaign's time zone. */
  startsAt: string;
};
export type ReportSize = "small" | "medium" | "large";
export type ReportActivity = {
  id: string;
  lat: number;
  lng: number;
  locationLabel: string | null;
  neighborhoodName: string | null;
  occurredAt: string;
  kind: "report";
  size: ReportSize;
  isClaimed: boolean;
};
export type ActivityPage = {
  items: (
    | ({
        kind: "cleanup";
      } & CleanupActivity)
    | ({
        kind: "event";
      } & EventActivity)
    | ({
        kind: "report";
      } & ReportActivity)
  )[];
  nextCursor: string | null;
};
export type UserSummary = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type PresenceRead = {
  user: UserSummary;
  neighborhoodName: string;
};
export type PresencePage = {
  items: PresenceRead[];
  nextCursor: string | null;
};
export type PresenceReport = {
  campaignId: string;
  lat: number;
  lng: number;
};
export type EventStatus = "scheduled" | "live" | "ended" | "cancelled";
export type RsvpStatus = "going" | "waitlisted" | "cancelled";
export type RepeatRule = "weekly" | "monthly" | "monthly_last";
export type GroupType = "block" | "school" | "org" | "other";
export type CheckInMethod = "gps" | "code" | "organizer";
export type EventRead = {
  id: string;
  groupId: string;
  groupName: string;
  title: string;
  lat: number;
  lng: number;
  locationLabel: string | null;
  startsAt: string;
  endsAt: string;
  status: EventStatus;
  goingCount: number;
  attendeeCount: number;
  spotsLeft: number | null;
  rsvpStatus: RsvpStatus | null;
  isCheckedIn: boolean;
  isMember: boolean;
  campaignId: string;
  creatorId: string | null;
  description: string;
  meetingPoint: string;
  neighborhoodName: string | null;
  radiusM: number;
  capacity: number | null;
  waitlistCount: number;
  seriesId: string | null;
  repeatRule: RepeatRule | null;
  laterDateCount: number;
  groupType: GroupType;
  groupMemberCount: number;
  isMembersOnly: boolean;
  isOrganizer: boolean;
  joinCode: string | null;
  guestCount: number;
  waitlistPosition: number | null;
  checkInMethod: CheckInMethod | null;
  goingPreview: UserSummary[];
};
export type GpsCheckIn = {
  method: "gps";
  lat: number;
  lng: number;
  accuracyM: number;
};
export type CodeCheckIn = {
  method: "code";
  code: string;
};
export type EventSummary = {
  id: string;
  groupId: string;
  groupName: string;
  title: string;
  lat: number;
  lng: number;
  locationLabel: string | null;
  startsAt: string;
  endsAt: string;
  status: EventStatus;
  goingCount: number;
  attendeeCount: number;
  spotsLeft: number | null;
  rsvpStatus: RsvpStatus | null;
  isCheckedIn: boolean;
  isMember: boolean;
};
export type CurrentCheckIn = {
  event: EventSummary | null;
};
export type RosterEntry = {
  user: UserSummary;
  rsvpStatus: RsvpStatus | null;
  guestCount: number;
  checkedInAt: string | null;
  checkInMethod: CheckInMethod | null;
};
export type RosterPage = {
  items: RosterEntry[];
  nextCursor: string | null;
};
export type EventRecap = {
  bags: number;
  pounds: number;
  points: number;
  contributionCount: number;
  attendeeCount: number;
  volunteerHours: number;
  photoCount: number;
};
export type AreaIds = {
  neighborhood: string | null;
  zip: string | null;
  borough: string | null;
};
export type AreaNames = {
  neighborhood: string | null;
  zip: string | null;
  borough: string | null;
};
export type ContributionKind = "pin" | "route";
export type ContributionStatus = "active" | "hidden" | "deleted";
export type PointsCap = "contribution" | "daily";
export type AnonymityReason = "private_group" | "deleted_account";
export type ContributionRead = {
  lat: number;
  lng: number;
  locationLabel: string | null;
  areaIds: AreaIds;
  areaNames: AreaNames;
  id: string;
  campaignId: string;
  kind: ContributionKind;
  status: ContributionStatus;
  isAreaPending: boolean;
  bags: number;
  pounds: number;
  distanceM: number | null;
  routeOutline: number[][][] | null;
  /** Includes bonusPoints. */
  points: number;
  bonusPoints: number;
  /** The cap that lowered the points; for the author only. */
  pointsCap: PointsCap | null;
  groupId: string | null;
  groupName: string | null;
  isMine: boolean;
  loggedAt: string;
  createdAt: string;
  anonymityReason: AnonymityReason | null;
  userId: string | null;
  author: UserSummary | null;
  note: string | null;
  photoUrls: string[];
  thumbnailUrls: string[];
  eventId: string | null;
  eventTitle: string | null;
  reportId: string | null;
};
export type ContributionPage = {
  items: ContributionRead[];
  nextCursor: string | null;
};
export type EventPhoto = {
  contributionId: string;
  url: string;
  thumbnailUrl: string;
};
export type EventPhotoPage = {
  items: EventPhoto[];
  nextCursor: string | null;
};
export type ServerConfig = {
  smsEnabled: boolean;
  contactEmail: string;
  publicUrl: string;
};
export type SignInCodeRequest = {
  /** E-mail address or phone number */
  identifier: string;
};
export type SignInResult = {
  token: string;
  user: UserRead;
};
export type SignInCodeVerification = {
  /** E-mail address or phone number */
  identifier: string;
  code: string;
};
export type AvatarUpdate = {
  photoUrl: string;
};
export type Bounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type CampaignStatus = "draft" | "active" | "ended";
export type CampaignRead = {
  id: string;
  name: string;
  description: string;
  region: Bounds;
  timeZone: string;
  startsAt: string | null;
  endsAt: string | null;
  rewardsEnabled: boolean;
  status: CampaignStatus;
};
export type CampaignPage = {
  items: CampaignRead[];
  nextCursor: string | null;
};
export type EventList = {
  items: EventSummary[];
  nextCursor: string | null;
  today: string;
};
export type EventRepeat = {
  rule: RepeatRule;
  count: number;
};
export type EventCreate = {
  title: string;
  description?: string;
  lat: number;
  lng: number;
  meetingPoint?: string;
  radiusM?: number;
  capacity?: number | null;
  startDate: string;
  startTime: string;
  endTime: string;
  id: string;
  groupId: string;
  repeat?: EventRepeat | null;
};
export type EventPage = {
  items: EventSummary[];
  nextCursor: string | null;
};
export type EventPeriod = "upcoming" | "past";
export type SeriesScope = "single" | "following";
export type EventUpdate = {
  title: string;
  description?: string;
  lat: number;
  lng: number;
  meetingPoint?: string;
  radiusM?: number;
  capacity?: number | null;
  startDate: string;
  startTime: string;
  endTime: string;
  scope?: SeriesScope;
};
export type EventCancellation = {
  scope?: SeriesScope;
};
export type RsvpUpdate = {
  guestCount?: number;
};
export type AttendeeRead = {
  user: UserSummary;
  guestCount: number;
  isCheckedIn: boolean;
};
export type AttendeePage = {
  items: AttendeeRead[];
  nextCursor: string | null;
};
export type AreaKind = "neighborhood" | "zip" | "borough";
export type AreaRead = {
  id: string;
  kind: AreaKind;
  name: string;
  boroughName: string | null;
  lat: number;
  lng: number;
  bounds: Bounds;
};
export type AreaPage = {
  items: AreaRead[];
  nextCursor: string | null;
};
export type AreaOutline = {
  id: string;
  name: string;
  coordinates: number[][][][];
};
export type AreaOutlinePage = {
  items: AreaOutline[];
  nextCursor: string | null;
};
export type GeocodeKind =
  | "address"
  | "intersection"
  | "street"
  | "park"
  | "station"
  | "neighborhood"
  | "zip"
  | "borough";
export type GeocodeResult = {
  kind: GeocodeKind;
  label: string;
  detail: string | null;
  lat: number;
  lng: number;
};
export type GeocodePage = {
  items: GeocodeResult[];
  nextCursor: string | null;
};
export type ReverseGeocodeRead = {
  isInsideRegion: boolean;
  label: string | null;
  areaIds: AreaIds;
  areaNames: AreaNames;
};
export type ReverseGeocodeRequest = {
  campaignId: string;
  lat: number;
  lng: number;
};
export type HomeArea = {
  id: string;
  kind: AreaKind;
  name: string;
  boroughName: string | null;
};
export type MembershipRole = "member" | "organizer";
export type GroupRead = {
  id: string;
  name: string;
  type: GroupType;
  homeArea: HomeArea;
  requiresApproval: boolean;
  memberCount: number;
  myRole: MembershipRole | null;
  hasPendingRequest: boolean;
  campaignId: string;
  homeAreaId: string;
  description: string;
  totalBags: number;
  totalPounds: number;
  points: number;
  isClosed: boolean;
  /** Whether the viewer is the only organizer. */
  isLastOrganizer: boolean;
  /** Whether the viewer may see the members and events. */
  canViewContent: boolean;
  /** Also true for a removed member of an open group. */
  joinRequiresApproval: boolean;
  memberPreview: UserSummary[];
  /** Null unless the viewer is an organizer. */
  pendingRequestCount: number | null;
};
export type GroupUpdate = {
  name: string;
  type: GroupType;
  homeAreaId: string;
  description?: string;
  requiresApproval: boolean;
};
export type MemberUpdate = {
  role: MembershipRole;
};
export type GroupSummary = {
  id: string;
  name: string;
  type: GroupType;
  homeArea: HomeArea;
  requiresApproval: boolean;
  memberCount: number;
  myRole: MembershipRole | null;
  hasPendingRequest: boolean;
};
export type GroupPage = {
  items: GroupSummary[];
  nextCursor: string | null;
};
export type GroupCreate = {
  name: string;
  type: GroupType;
  homeAreaId: string;
  description?: string;
  id: string;
  campaignId: string;
  /** Defaults to true for a school. */
  requiresApproval?: boolean | null;
};
export type JoinRequestRead = {
  user: UserSummary;
  requestedAt: string;
};
export type JoinRequestPage = {
  items: JoinRequestRead[];
  nextCursor: string | null;
};
export type MemberRead = {
  user: UserSummary;
  role: MembershipRole;
  isCreator: boolean;
  joinedAt: string;
};
export type MemberPage = {
  items: MemberRead[];
  nextCursor: string | null;
};
export type LeaderboardEntry = {
  id: string;
  name: string;
  avatarUrl: string | null;
  rank: number;
  points: number;
  bags: number;
  pounds: number;
  homeAreaName: string | null;
  isMine: boolean;
};
export type RankGap = {
  rank: number;
  points: number;
};
export type Standing = {
  points: number;
  rank: number | null;
  gap: RankGap | null;
};
export type OwnEntry = {
  id: string;
  name: string;
  avatarUrl: string | null;
  standing: Standing;
};
export type LeaderboardPage = {
  items: LeaderboardEntry[];
  nextCursor: string | null;
  ownEntry: OwnEntry | null;
};
export type LeaderboardSubject = "individuals" | "groups";
export type Period = "week" | "month" | "all";
export type LeaderboardBorough = {
  id: string;
  name: string;
  isMine: boolean;
};
export type LeaderboardBoroughPage = {
  items: LeaderboardBorough[];
  nextCursor: string | null;
};
export type UserRankRead = {
  standing: Standing;
  rankedCount: number;
};
export type GroupRankRead = {
  standing: Standing;
  period: Period;
  boroughId: string | null;
  boroughName: string | null;
};
export type MilestoneMetric = "bags" | "pounds" | "points";
export type MilestoneRead = {
  id: string;
  campaignId: string;
  metric: MilestoneMetric;
  threshold: number;
  label: string;
  /** Position in the ladder, from 1. */
  level: number;
  isReached: boolean;
  /** Reached, and not yet celebrated on any device. */
  isCelebrationDue: boolean;
};
export type MilestoneLadder = {
  metric: MilestoneMetric;
  /** Earned in the campaign. Spending points does not lower it. */
  total: number;
  /** By ascending threshold. */
  milestones: MilestoneRead[];
};
export type MilestoneLadderPage = {
  items: MilestoneLadder[];
  nextCursor: string | null;
};
export type MilestonePage = {
  items: MilestoneRead[];
  nextCursor: string | null;
};
export type TargetKind =
  "cleanup" | "report" | "photo" | "group" | "event" | "user";
export type FlagReason = "fake" | "offensive" | "privacy" | "spam" | "other";
export type FlagCreate = {
  targetKind: TargetKind;
  /** Required unless `photoUrl` is set. */
  targetId?: string | null;
  /** Identifies a target of kind `photo`. */
  photoUrl?: string | null;
  reason: FlagReason;
  note?: string | null;
};
export type BlockRead = {
  user: UserSummary;
  createdAt: string;
};
export type BlockPage = {
  items: BlockRead[];
  nextCursor: string | null;
};
export type NotificationRead = {
  id: string;
  sequenceNumber: number;
  /** A NotificationKind. Later releases can add kinds. */
  kind: string;
  title: string;
  body: string;
  /** An event, group, report or redemption, depending on `kind`. */
  targetId: string;
  /** A muted notification appears in the inbox only. */
  isMuted: boolean;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: NotificationRead[];
  nextCursor: string | null;
};
export type UnreadNotifications = {
  count: number;
  /** The newest unread notifications, newest first. */
  latest: NotificationRead[];
};
export type MarkAllReadRequest = {
  /** The newest notification on screen. Later ones stay unread. */
  maxSequenceNumber: number;
};
export type NotificationPreferences = {
  mutedKinds: string[];
};
export type NotificationKind =
  | "event_created"
  | "event_changed"
  | "event_cancelled"
  | "waitlist_promoted"
  | "join_requested"
  | "join_approved"
  | "join_declined"
  | "organizer_assigned"
  | "report_cleaned"
  | "claim_expiring"
  | "redemption_refunded";
export type NotificationPreferencesUpdate = {
  kinds: NotificationKind[];
  isMuted: boolean;
};
export type ReportStatus =
  "open" | "claimed" | "cleaned" | "expired" | "hidden";
export type ReportRead = {
  lat: number;
  lng: number;
  locationLabel: string | null;
  areaIds: AreaIds;
  areaNames: AreaNames;
  id: string;
  campaignId: string;
  size: ReportSize;
  status: ReportStatus;
  /** Null once the photo is hidden or its account is deleted. */
  photoUrl: string | null;
  thumbnailUrl: string | null;
  isMine: boolean;
  isClaimedByMe: boolean;
  createdAt: string;
  expiresAt: string;
  /** Set while the status is claimed. */
  claimExpiresAt: string | null;
  cleanedAt: string | null;
  reporterId: string | null;
  /** Null for a deleted account. */
  reporter: UserSummary | null;
  claimedBy: string | null;
  /** Set while claimed, unless the viewer blocked that user. */
  claimer: UserSummary | null;
  claimedAt: string | null;
  contributionId: string | null;
  cleanup: ContributionRead | null;
  /** The claimer's newer photo of the trash. */
  beforePhotoUrl: string | null;
  afterPhotoUrl: string | null;
};
export type ReportCreate = {
  id: string;
  campaignId: string;
  lat: number;
  lng: number;
  photoUrl: string;
  size: ReportSize;
  /** Time of Save on the device. */
  loggedAt?: string | null;
};
export type ReportSummary = {
  lat: number;
  lng: number;
  locationLabel: string | null;
  areaIds: AreaIds;
  areaNames: AreaNames;
  id: string;
  campaignId: string;
  size: ReportSize;
  status: ReportStatus;
  /** Null once the photo is hidden or its account is deleted. */
  photoUrl: string | null;
  thumbnailUrl: string | null;
  isMine: boolean;
  isClaimedByMe: boolean;
  createdAt: string;
  expiresAt: string;
  /** Set while the status is claimed. */
  claimExpiresAt: string | null;
  cleanedAt: string | null;
};
export type ReportPage = {
  items: ReportSummary[];
  nextCursor: string | null;
};
export type ReportCleanupCreate = {
  bags?: number | null;
  pounds?: number | null;
  note?: string | null;
  photoUrls?: string[] | null;
  groupId?: string | null;
  id: string;
  beforePhotoUrl?: string | null;
  loggedAt?: string | null;
};
export type PartnerCategory =
  | "cafe"
  | "restaurant"
  | "grocery"
  | "bikes"
  | "books"
  | "plants"
  | "entertainment"
  | "other";
export type PartnerRead = {
  id: string;
  name: string;
  category: PartnerCategory;
  address: string | null;
  lat: number;
  lng: number;
};
export type OfferRead = {
  id: string;
  partner: PartnerRead;
  title: string;
  description: string | null;
  costPoints: number;
  stock: number;
  expiresAt: string;
};
export type OfferPage = {
  items: OfferRead[];
  nextCursor: string | null;
};
export type RedemptionStatus = "issued" | "used" | "expired";
export type RedemptionRead = {
  id: string;
  offerId: string;
  offerTitle: string;
  offerDescription: string | null;
  partner: PartnerRead;
  code: string;
  costPoints: number;
  status: RedemptionStatus;
  issuedAt: string;
  expiresAt: string;
  usedAt: string | null;
  /** Lets a device with a wrong clock count down to `expiresAt`. */
  serverTime: string;
};
export type RewardsAccountRead = {
  balance: number;
  openRedemptions: RedemptionRead[];
  /** The partners whose codes the user may validate. */
  staffPartners: PartnerRead[];
};
export type LedgerEntryKind =
  "contribution" | "report_bonus" | "correction" | "redemption" | "refund";
export type HistoryContribution = {
  id: string;
  kind: ContributionKind;
  status: ContributionStatus;
  bags: number;
  pounds: number;
  distanceM: number | null;
};
export type HistoryRedemption = {
  id: string;
  offerTitle: string;
  partnerName: string;
  status: RedemptionStatus;
};
export type PointsEntryRead = {
  id: number;
  kind: LedgerEntryKind;
  amount: number;
  createdAt: string;
  contribution: HistoryContribution | null;
  redemption: HistoryRedemption | null;
};
export type PointsEntryPage = {
  items: PointsEntryRead[];
  nextCursor: string | null;
};
export type RedemptionCreate = {
  id: string;
  offerId: string;
  /** The cost that the user confirmed. Any other current cost is refused. */
  costPoints?: number | null;
};
export type CodeLookup = {
  code: string;
};
export type RedemptionUse = {
  requestId: string;
};
export type MediaRead = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type BodyUploadMedia = {
  id: string;
  file: Blob;
};
export type WeekTotals = {
  weekStart: string;
  bags: number;
  pounds: number;
};
export type StatsRead = {
  areaId: string | null;
  bags: number;
  pounds: number;
  contributions: number;
  participants: number;
  weekly: {
    [key: string]: WeekTotals;
  };
};
export type RankedArea = {
  id: string;
  name: string;
  rank: number | null;
  bags: number;
  pounds: number;
};
export type RankedAreaPage = {
  items: RankedArea[];
  nextCursor: string | null;
};
export type RouteFix = {
  lat: number;
  lng: number;
  /** Epoch milliseconds. */
  t: number;
  accuracyM?: number;
};
export type ContributionCreate = {
  bags?: number | null;
  pounds?: number | null;
  note?: string | null;
  photoUrls?: string[] | null;
  groupId?: string | null;
  id: string;
  campaignId: string;
  kind: ContributionKind;
  lat?: number | null;
  lng?: number | null;
  /** Segments; a pause starts a new one. */
  route?: RouteFix[][] | null;
  loggedAt?: string | null;
};
export type ContributionUpdate = {
  bags?: number | null;
  pounds?: number | null;
  note?: string | null;
  photoUrls?: string[] | null;
  groupId?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type RoutePoint = {
  lat: number;
  lng: number;
  /** Epoch milliseconds; for the author only. */
  t: number | null;
};
export type RouteRead = {
  segments: RoutePoint[][];
  /** Whether both ends are cut off, as for everyone but the author. */
  isTrimmed: boolean;
};
export type DailyPoints = {
  startsAt: string;
  endsAt: string;
  pointsByContributionId: {
    [key: string]: number;
  };
};
export const {
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useGetMapActivityQuery,
  useLazyGetMapActivityQuery,
  useListStackedItemsQuery,
  useLazyListStackedItemsQuery,
  useListFeedQuery,
  useLazyListFeedQuery,
  useListPresencesQuery,
  useLazyListPresencesQuery,
  useReportPresenceMutation,
  useCheckInToEventMutation,
  useGetCurrentCheckInQuery,
  useLazyGetCurrentCheckInQuery,
  useListEventRosterQuery,
  useLazyListEventRosterQuery,
  useCheckInAttendeeMutation,
  useUndoCheckInMutation,
  useGetEventRecapQuery,
  useLazyGetEventRecapQuery,
  useListEventContributionsQuery,
  useLazyListEventContributionsQuery,
  useListEventPhotosQuery,
  useLazyListEventPhotosQuery,
  useExportEventAttendanceQuery,
  useLazyExportEventAttendanceQuery,
  useExportGroupAttendanceQuery,
  useLazyExportGroupAttendanceQuery,
  useGetServerConfigQuery,
  useLazyGetServerConfigQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useUpdateAvatarMutation,
  useDeleteAvatarMutation,
  useListCampaignsQuery,
  useLazyListCampaignsQuery,
  useGetCampaignQuery,
  useLazyGetCampaignQuery,
  useJoinCampaignMutation,
  useListEventsQuery,
  useLazyListEventsQuery,
  useCreateEventMutation,
  useListGroupEventsQuery,
  useLazyListGroupEventsQuery,
  useListMyEventsQuery,
  useLazyListMyEventsQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useUpdateEventMutation,
  useCancelEventMutation,
  useSaveRsvpMutation,
  useCancelRsvpMutation,
  useListEventAttendeesQuery,
  useLazyListEventAttendeesQuery,
  useExportEventCalendarQuery,
  useLazyExportEventCalendarQuery,
  useListAreasQuery,
  useLazyListAreasQuery,
  useListAreaOutlinesQuery,
  useLazyListAreaOutlinesQuery,
  useGetAreaQuery,
  useLazyGetAreaQuery,
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useReverseGeocodeQuery,
  useLazyReverseGeocodeQuery,
  useUpdateGroupMutation,
  useGetGroupQuery,
  useLazyGetGroupQuery,
  useLeaveGroupMutation,
  useCloseGroupMutation,
  useRemoveGroupMemberMutation,
  useUpdateGroupMemberMutation,
  useListMyGroupsQuery,
  useLazyListMyGroupsQuery,
  useSearchGroupsQuery,
  useLazySearchGroupsQuery,
  useCreateGroupMutation,
  useListSuggestedGroupsQuery,
  useLazyListSuggestedGroupsQuery,
  useJoinGroupMutation,
  useWithdrawJoinRequestMutation,
  useListJoinRequestsQuery,
  useLazyListJoinRequestsQuery,
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  useListGroupMembersQuery,
  useLazyListGroupMembersQuery,
  useGetLeaderboardQuery,
  useLazyGetLeaderboardQuery,
  useListLeaderboardBoroughsQuery,
  useLazyListLeaderboardBoroughsQuery,
  useGetMyRankQuery,
  useLazyGetMyRankQuery,
  useGetGroupRankQuery,
  useLazyGetGroupRankQuery,
  useListMilestoneLaddersQuery,
  useLazyListMilestoneLaddersQuery,
  useClaimMilestoneCelebrationsMutation,
  useCreateFlagMutation,
  useListBlocksQuery,
  useLazyListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadNotificationsQuery,
  useLazyGetUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetNotificationPreferencesQuery,
  useLazyGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useCreateReportMutation,
  useListUnresolvedReportsQuery,
  useLazyListUnresolvedReportsQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useDeleteReportMutation,
  useClaimReportMutation,
  useReleaseClaimMutation,
  useCreateReportCleanupMutation,
  useListMyReportsQuery,
  useLazyListMyReportsQuery,
  useListMyClaimsQuery,
  useLazyListMyClaimsQuery,
  useListOffersQuery,
  useLazyListOffersQuery,
  useGetRewardsAccountQuery,
  useLazyGetRewardsAccountQuery,
  useListPointsEntriesQuery,
  useLazyListPointsEntriesQuery,
  useCreateRedemptionMutation,
  useGetRedemptionQuery,
  useLazyGetRedemptionQuery,
  useLookUpRedemptionCodeMutation,
  useMarkRedemptionUsedMutation,
  useUploadMediaMutation,
  useGetStatsQuery,
  useLazyGetStatsQuery,
  useListRankedAreasQuery,
  useLazyListRankedAreasQuery,
  useCreateContributionMutation,
  useGetContributionQuery,
  useLazyGetContributionQuery,
  useUpdateContributionMutation,
  useDeleteContributionMutation,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useListMyContributionsQuery,
  useLazyListMyContributionsQuery,
  useGetDailyPointsQuery,
  useLazyGetDailyPointsQuery,
} = injectedRtkApi;
