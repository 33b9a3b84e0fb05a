import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ListRow } from '../../ui/ListRow';
import { useOwnRoommateProfile } from './queries';

export function RoommateProfileRow() {
  const navigation = useNavigation();
  const { data } = useOwnRoommateProfile();
  return (
    <ListRow
      label="Roommate profile"
      detail={data?.profile ? 'Visible to students at your campus' : 'Your habits, to see who fits'}
      icon={UsersRound}
      onPress={() => navigation.navigate('RoommateProfileEditor')}
    />
  );
}
