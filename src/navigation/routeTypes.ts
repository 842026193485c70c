import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AreaKind, LeaderboardSubject, Period } from '../api/generated/endpoints';
import type { LatLng } from '../platform/mapTypes';

export type HistoryKind = 'cleanups' | 'reports' | 'events';

export type TabParamList = {
  Map: { focus?: LatLng } | undefined;
  Events: undefined;
  Stats: { areaId?: string; areaKind?: AreaKind } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { identifier: string };
  CommunityRules: undefined;
  CampaignPicker: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  LogCleanup: { position?: LatLng } | undefined;
  CleanupDetail: { contributionId: string };
  EditCleanup: { contributionId: string };
  PendingItems: undefined;
  RecordRoute: undefined;
  SaveRoute: undefined;

  /** `reportId` opens a refused report of the upload queue for correction. */
  ReportTrash: { position?: LatLng; reportId?: string } | undefined;
  ReportDetail: { reportId: string };
  ReportCleanup: { reportId: string };

  Groups: undefined;
  GroupDetail: { groupId: string };
  GroupMembers: { groupId: string };
  JoinRequests: { groupId: string };
  GroupForm: { groupId?: string } | undefined;

  EventDetail: { eventId: string };
  EventForm: { eventId?: string; groupId?: string; position?: LatLng } | undefined;
  EventAttendees: { eventId: string };
  GroupEvents: { groupId: string; period: 'upcoming' | 'past' };

  EventJoinCode: { eventId: string };
  EventRoster: { eventId: string };
  EventRecap: { eventId: string };
  AttendanceExport: { groupId: string };

  Inbox: undefined;
  NotificationSettings: undefined;

  AreaRanking: { kind: AreaKind };
  Leaderboard: { subject?: LeaderboardSubject; period?: Period; boroughId?: string } | undefined;

  Rewards: undefined;
  PointsHistory: undefined;
  Redemption: { redemptionId: string };
  StaffRedeem: undefined;

  EditProfile: undefined;
  History: { kind?: HistoryKind } | undefined;
  Milestones: undefined;
  Settings: undefined;
  Privacy: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;

  BlockedUsers: undefined;
};

export type RouteName = keyof RootStackParamList;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
