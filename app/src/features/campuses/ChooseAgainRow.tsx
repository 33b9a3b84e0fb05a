import { campusErrors } from '@quadlet/core/campuses/errors';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useIsOnline } from '../../services';
import { useDialogs } from '../../ui/DialogProvider';
import { ListRow } from '../../ui/ListRow';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useCampusOptions, useLeaveCampus } from './queries';

export function ChooseAgainRow() {
  const isOnline = useIsOnline();
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const options = useCampusOptions().data;
  const { mutate: leaveCampus, isPending } = useLeaveCampus();

  async function confirmAndLeaveCampus() {
    if (options?.hasListingsOrChats) {
      showToast(campusErrors.inUse.title);
      return;
    }
    const isConfirmed = await askToConfirm({
      title: 'Choose your campus again?',
      message: 'Your saved listings and searches on this campus will be removed.',
      confirmLabel: 'Choose again',
      isDestructive: true,
    });
    if (isConfirmed) leaveCampus(undefined, { onError: showError });
  }

  return (
    <ListRow
      icon={ArrowLeftRight}
      label="Choose my campus again"
      detail="Only while you have no listings or chats"
      isDisabled={!isOnline || isPending}
      onPress={() => void confirmAndLeaveCampus()}
    />
  );
}
