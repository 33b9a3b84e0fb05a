import Heart from 'lucide-react-native/icons/heart';
import { useIsOnline } from '../../services';
import { IconButton } from '../../ui/IconButton';
import { useSetSaved } from './queries';

interface SaveButtonProps {
  listing: { id: string; isSaved: boolean };
  variant?: 'floating' | 'plain';
}

export function SaveButton({ listing: { id, isSaved }, variant = 'floating' }: SaveButtonProps) {
  const isOnline = useIsOnline();
  const setSaved = useSetSaved();
  return (
    <IconButton
      icon={Heart}
      label={isSaved ? 'Remove from Saved' : 'Save'}
      variant={variant}
      color={isSaved ? 'danger' : 'text'}
      isIconFilled={isSaved}
      isDisabled={!isOnline}
      onPress={() => setSaved.mutate({ listingId: id, isSaved: !isSaved })}
    />
  );
}
