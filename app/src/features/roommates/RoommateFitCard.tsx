import { studyYearLabels } from '@quadlet/core/roommates/roommate-profile';
import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { FitSummary } from './FitSummary';
import { useRoommateProfile } from './queries';
import { RoommateProfileInvite } from './RoommateProfileInvite';

/** Renders nothing when `userId` has no roommate profile. */
export function RoommateFitCard({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const { data } = useRoommateProfile(userId);
  if (!data?.profile) return null;
  const { bio, year } = data.profile;
  return (
    <Column>
      <Card>
        <Row isSpread isWrapping>
          <Text isStrong>Living with {data.displayName}</Text>
          {year && <Badge label={studyYearLabels[year]} tone="roommate" />}
        </Row>
        {bio !== '' && (
          <Text color="textMuted" numberOfLines={3}>
            {bio}
          </Text>
        )}
        <FitSummary fit={data.fit} />
        <Button
          label="See roommate profile"
          variant="secondary"
          onPress={() => navigation.navigate('RoommateProfile', { userId })}
        />
      </Card>
      <RoommateProfileInvite />
    </Column>
  );
}
