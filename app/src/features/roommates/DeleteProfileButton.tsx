import { useMutation } from '@tanstack/react-query';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/DialogProvider';
import { useShowError } from '../../ui/ToastProvider';
import { useRoommateProfileActions } from './queries';

export function DeleteProfileButton({ onDeleted }: { onDeleted: () => void }) {
  const { askToConfirm } = useDialogs();
  const showError = useShowError();
  const { deleteProfile } = useRoommateProfileActions();
  const deletion = useMutation({
    mutationFn: deleteProfile,
    onSuccess: onDeleted,
    onError: showError,
  });

  async function confirmAndDeleteProfile() {
    const isConfirmed = await askToConfirm({
      title: 'Delete your roommate profile?',
      message: "Your listings and chats stay. You won't see how you fit with others.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Button
      label="Delete roommate profile"
      variant="danger"
      isLoading={deletion.isPending}
      onPress={() => void confirmAndDeleteProfile()}
    />
  );
}
