import type { ReportTarget } from '@quadlet/core/safety/report';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Browse: { savedSearchId: string } | undefined;
  Map: undefined;
  Saved: undefined;
  Chats: { listingId: string } | undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  VerifyEmail: undefined;
  CampusConfirm: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ListingDetail: { listingId: string };
  ListingEditor: { listingId: string } | undefined;
  ConfirmListing: { listingId: string };
  Conversation: { conversationId: string };
  ClosingMessage: { listingId: string };
  RoommateProfile: { userId: string };
  RoommateProfileEditor: undefined;
  Report: ReportTarget;
  BlockedUsers: undefined;
  NotificationSettings: undefined;
  CampusSettings: undefined;
  EditName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
