import { ChangePasswordScreen } from '../features/accounts/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/accounts/DeleteAccountScreen';
import { EditNameScreen } from '../features/accounts/EditNameScreen';
import { CampusSettingsScreen } from '../features/campuses/CampusSettingsScreen';
import { ClosingMessageScreen } from '../features/chat/ClosingMessageScreen';
import { ConversationScreen } from '../features/chat/ConversationScreen';
import { ConfirmListingScreen } from '../features/listings/ConfirmListingScreen';
import { ListingDetailScreen } from '../features/listings/detail/ListingDetailScreen';
import { ListingEditorScreen } from '../features/listings/editor/ListingEditorScreen';
import { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
import { RoommateProfileEditorScreen } from '../features/roommates/RoommateProfileEditorScreen';
import { RoommateProfileScreen } from '../features/roommates/RoommateProfileScreen';
import { BlockedUsersScreen } from '../features/safety/BlockedUsersScreen';
import { ReportScreen } from '../features/safety/ReportScreen';
import { Stack, stackOptions } from './stack';
import { Tabs } from './Tabs';

export function StudentStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ title: 'Home', headerShown: false }} />
      <Stack.Screen
        name="ListingDetail"
        component={ListingDetailScreen}
        getId={({ params }) => params.listingId}
        options={{ title: 'Listing', headerShown: false }}
      />
      <Stack.Screen
        name="ListingEditor"
        component={ListingEditorScreen}
        getId={({ params }) => params?.listingId}
        options={({ route }) => ({ title: route.params ? 'Edit Listing' : 'New Listing' })}
      />
      <Stack.Screen
        name="ConfirmListing"
        component={ConfirmListingScreen}
        options={{ title: 'Still available?' }}
      />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen
        name="ClosingMessage"
        component={ClosingMessageScreen}
        options={{ title: 'Let Everyone Know' }}
      />
      <Stack.Screen
        name="RoommateProfile"
        component={RoommateProfileScreen}
        options={{ title: 'Roommate Profile' }}
      />
      <Stack.Screen
        name="RoommateProfileEditor"
        component={RoommateProfileEditorScreen}
        options={{ title: 'My Roommate Profile' }}
      />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen
        name="BlockedUsers"
        component={BlockedUsersScreen}
        options={{ title: 'Blocked People' }}
      />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: 'Notification Settings' }}
      />
      <Stack.Screen
        name="CampusSettings"
        component={CampusSettingsScreen}
        options={{ title: 'My Campus' }}
      />
      <Stack.Screen name="EditName" component={EditNameScreen} options={{ title: 'Edit Name' }} />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: 'Change Password' }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete Account' }}
      />
    </Stack.Navigator>
  );
}
