import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import type { TabParams } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/Screen';
import { ConversationList } from './chats/ConversationList';
import { ListingChips } from './chats/ListingChips';
import type { ChatsFilter } from './queries';

type ChatsTab = MaterialTopTabScreenProps<TabParams, 'Chats'>;

export function ChatsScreen() {
  const navigation = useNavigation<ChatsTab['navigation']>();
  const [view, setView] = useState<ChatsFilter['view']>('inbox');
  const listingId = useRoute<ChatsTab['route']>().params?.listingId;
  return (
    <TabScreen
      title={view === 'inbox' ? 'Chats' : 'Archived'}
      isScrollable={false}
      actions={
        view === 'inbox' ? (
          <IconButton
            icon={Archive}
            label="Show archived chats"
            onPress={() => setView('archived')}
          />
        ) : (
          <IconButton icon={Inbox} label="Show current chats" onPress={() => setView('inbox')} />
        )
      }
    >
      <ListingChips value={listingId} onChange={(id) => navigation.setParams({ listingId: id })} />
      <ConversationList key={`${view}/${listingId ?? 'all'}`} filter={{ view, listingId }} />
    </TabScreen>
  );
}
