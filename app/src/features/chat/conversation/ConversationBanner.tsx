import type {
  Conversation,
  ConversationListing,
  Restriction,
} from '@quadlet/core/chat/conversation';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '../../../ui/Banner';
import { useUnblockUser } from '../../safety/use-unblock-user';

const restrictionMessages: Record<Restriction, string> = {
  deleted: 'This person deleted their account.',
  blocked: 'You blocked this person.',
  unavailable: "You can't message this person.",
};

const availabilityMessages: Record<ConversationListing['availability'], string | undefined> = {
  active: undefined,
  paused: 'This listing is paused.',
  rented: 'This listing has been rented.',
  removed: 'This listing was removed.',
  unavailable: 'This listing is no longer available.',
};

export function ConversationBanner({ conversation }: { conversation: Conversation }) {
  const unblockUser = useUnblockUser();
  const { restriction, listing, otherUser } = conversation;
  const unblockAction = { label: 'Unblock', onPress: () => unblockUser(otherUser) };
  return (
    <Banner
      isBar
      icon={Info}
      message={
        restriction ? restrictionMessages[restriction] : availabilityMessages[listing.availability]
      }
      action={restriction === 'blocked' ? unblockAction : undefined}
    />
  );
}
