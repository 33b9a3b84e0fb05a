import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { CardList } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { TabScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MyListings } from '../listings/MyListings';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { RoommateProfileRow } from '../roommates/RoommateProfileRow';
import { LegalLinks } from '../safety/LegalLinks';
import { DataExportRow } from './DataExportRow';
import { ProfileHeader } from './ProfileHeader';
import { useProfile } from './session';
import { useSignOut } from './use-sign-out';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { email } = useProfile();
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile">
      <ProfileHeader />
      <MyListings />
      <CardList>
        <RoommateProfileRow />
      </CardList>
      <Section title="Settings">
        <CardList>
          <ListRow
            label="Edit name"
            icon={Pencil}
            onPress={() => navigation.navigate('EditName')}
          />
          <NotificationSettingsRow />
          <ListRow
            label="My campus"
            icon={GraduationCap}
            onPress={() => navigation.navigate('CampusSettings')}
          />
          <ListRow
            label="Blocked people"
            icon={Ban}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </CardList>
      </Section>
      <Section title="Account">
        <CardList>
          <ListRow
            label="Change password"
            icon={KeyRound}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <DataExportRow />
          <ListRow label="Sign Out" icon={LogOut} accessory={null} onPress={signOut} />
          <ListRow
            label="Delete Account"
            icon={UserRoundX}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CardList>
      </Section>
      <Column gap="none">
        <Text variant="small" color="textMuted" isCentered>
          Signed in as {email}
        </Text>
        <LegalLinks />
      </Column>
    </TabScreen>
  );
}
