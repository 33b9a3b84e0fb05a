import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import type { Fit } from '@quadlet/core/roommates/fit';
import { habits } from '@quadlet/core/roommates/habits';
import { studyYearLabels, type RoommateProfile } from '@quadlet/core/roommates/roommate-profile';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ScreenProps } from '../../navigation/routes';
import { Avatar } from '../../ui/Avatar';
import { CardList } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { FitSummary } from './FitSummary';
import { HabitRow } from './HabitRow';
import { useRoommateProfile } from './queries';
import { RoommateProfileInvite } from './RoommateProfileInvite';

interface ProfileDetailsProps {
  displayName: string;
  profile: RoommateProfile | null;
  fit: Fit | null;
}

function ProfileDetails({ displayName, profile, fit }: ProfileDetailsProps) {
  if (!profile) {
    return (
      <EmptyState
        icon={UsersRound}
        title={`${displayName} has no roommate profile`}
        message="It's optional. You can ask about their habits in a chat."
      />
    );
  }
  return (
    <>
      <Column>
        <Row gap="md">
          <Avatar name={displayName} />
          <Column gap="none" isFlexible>
            <Heading>{displayName}</Heading>
            {profile.year && <Text color="textMuted">{studyYearLabels[profile.year]}</Text>}
          </Column>
        </Row>
        {profile.bio !== '' && <Text>{profile.bio}</Text>}
        <FitSummary fit={fit} />
      </Column>
      <RoommateProfileInvite />
      <Section title="Habits">
        <CardList>
          {habits.map((habit) => {
            const answer = profile.answers[habit];
            if (!answer) return null;
            return (
              <HabitRow
                key={habit}
                habit={habit}
                answer={answer}
                isDealBreaker={profile.dealBreakers.includes(habit)}
                outcome={fit?.notes.find((note) => note.habit === habit)?.outcome}
              />
            );
          })}
        </CardList>
      </Section>
    </>
  );
}

export function RoommateProfileScreen({ route }: ScreenProps<'RoommateProfile'>) {
  const query = useRoommateProfile(route.params.userId);
  return (
    <Screen>
      {isProblem(query.error, commonErrors.notFound) ? (
        <EmptyState
          icon={UsersRound}
          title="No longer available"
          message="This profile can't be shown any more."
        />
      ) : (
        <QueryView query={query}>{(data) => <ProfileDetails {...data} />}</QueryView>
      )}
    </Screen>
  );
}
