import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View, type ViewStyle } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { RowText } from '../../ui/RowText';
import { sizes } from '../../ui/theme';
import { useOwnRoommateProfile } from './queries';
import { useInviteDismissal } from './use-invite-dismissal';

/** Renders nothing once the student has a profile or has declined. */
export function RoommateProfileInvite({ style }: { style?: ViewStyle }) {
  const navigation = useNavigation();
  const { data } = useOwnRoommateProfile();
  const { isDismissed, dismissInvite } = useInviteDismissal();
  if (data?.profile !== null || isDismissed !== false) return null;
  return (
    <View style={style}>
      <Card>
        <Row gap="md">
          <Icon icon={UsersRound} color="roommate" size={sizes.iconLarge} />
          <RowText
            isStrong
            detail="Six quick habits. It's optional, and only your campus sees them."
          >
            See who you'd get along with
          </RowText>
        </Row>
        <Row isWrapping>
          <Button
            label="Add my habits"
            variant="secondary"
            onPress={() => navigation.navigate('RoommateProfileEditor')}
          />
          <Button label="Not now" variant="plain" onPress={dismissInvite} />
        </Row>
      </Card>
    </View>
  );
}
