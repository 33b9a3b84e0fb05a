import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { EmptyState } from '../../../ui/EmptyState';
import type { ChatsFilter } from '../queries';

export function ChatsEmptyState({ filter }: { filter: ChatsFilter }) {
  const navigation = useNavigation();
  if (filter.view === 'archived') {
    return (
      <EmptyState
        icon={Archive}
        title="Nothing archived"
        message="Archive a chat from its menu to keep it here until someone writes again."
      />
    );
  }
  if (filter.listingId !== undefined) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="No chats about this listing"
        message="When a student writes about it, you'll see the chat here."
      />
    );
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title="No chats yet"
      message="Tap Message on a listing to start one. Your email and phone number stay private."
      action={{
        label: 'Browse listings',
        onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
      }}
    />
  );
}
