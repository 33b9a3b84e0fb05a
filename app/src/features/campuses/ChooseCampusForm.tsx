import { formatCampusTown } from '@quadlet/core/campuses/format';
import type { University } from '@quadlet/core/campuses/university';
import { useState } from 'react';
import { getErrorMessage } from '../../client/errors';
import { useIsOnline } from '../../services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RadioList } from '../../ui/form/RadioList';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FormIntro } from '../accounts/FormIntro';
import { SignOutButton } from '../accounts/SignOutButton';
import { CampusCard } from './CampusCard';
import { useConfirmCampus } from './queries';

interface ChooseCampusFormProps {
  domain: string;
  campuses: University[];
  defaultCampus: University;
}

function buildOption(campus: University) {
  return { value: campus.id, label: campus.name, detail: formatCampusTown(campus) };
}

export function ChooseCampusForm({ domain, campuses, defaultCampus }: ChooseCampusFormProps) {
  const isOnline = useIsOnline();
  const confirmation = useConfirmCampus();
  const [selectedId, setSelectedId] = useState(defaultCampus.id);
  const campus = campuses.find(({ id }) => id === selectedId) ?? defaultCampus;
  const hasChoice = campuses.length > 1;
  const matchReason = hasChoice
    ? `${campuses.length} campuses use ${domain}.`
    : `We matched it to your ${domain} email.`;

  const footer = (
    <>
      {confirmation.error && <Banner tone="danger" message={getErrorMessage(confirmation.error)} />}
      <Button
        label="Confirm campus"
        onPress={() => confirmation.mutate(campus.id)}
        isLoading={confirmation.isPending}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <FormIntro
        title={hasChoice ? 'Which campus is yours?' : 'Is this your campus?'}
        message={`${matchReason} You'll only see listings from verified students on your campus.`}
      />
      {hasChoice && (
        <RadioList
          label="Campus"
          options={campuses.map(buildOption)}
          value={campus.id}
          onChange={setSelectedId}
        />
      )}
      <CampusCard campus={campus} />
      <Column gap="xs">
        <Text variant="small" color="textMuted" isCentered>
          Not quite right? You can report it later from your Profile.
        </Text>
        <SignOutButton />
      </Column>
    </Screen>
  );
}
