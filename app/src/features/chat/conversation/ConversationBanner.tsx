import type {
  Conversation,
  ConversationListing,
  Restriction,
} from '@quadlet/core/chat/conversation';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '../../../ui/Banner';
import type { Action } from '../../../ui/Button';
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

function useBannerAction({
  restriction,
  role,
  listing,
  otherUser,
}: Conversation): Action | undefined {
  const navigation = useNavigation();
  const unblockUser = useUnblockUser();
  if (restriction === 'blocked') return { label: 'Unblock', onPress: () => unblockUser(otherUser) };
  if (restriction === null && role === 'poster' && listing.availability === 'rented') {
    const onPress = () => navigation.navigate('ClosingMessage', { listingId: listing.id });
    return { label: 'Tell everyone', onPress };
  }
  return undefined;
}

export function ConversationBanner({ conversation }: { conversation: Conversation }) {
  const action = useBannerAction(conversation);
  const { restriction, listing } = conversation;
  const message = restriction
    ? restrictionMessages[restriction]
    : availabilityMessages[listing.availability];
  return <Banner isBar icon={Info} message={message} action={action} />;
}
