import type { BlockedUser } from '@quadlet/core/safety/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useBlockUser } from './use-block-user';

interface ReportConfirmationProps {
  blockableUser: BlockedUser | null;
  onDone: () => void;
}

export function ReportConfirmation({ blockableUser, onDone }: ReportConfirmationProps) {
  const blockUser = useBlockUser();
  const footer = (
    <>
      {blockableUser && (
        <Button
          label={`Block ${blockableUser.displayName}`}
          variant="secondary"
          onPress={() => blockUser(blockableUser, onDone)}
        />
      )}
      <Button label="Done" onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={ShieldCheck}
        title="Thanks for your report"
        message="A moderator will review it. If you've sent money, call your bank now. If you're in danger, call 911."
      />
    </Screen>
  );
}
