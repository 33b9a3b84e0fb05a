import { describeFilter } from '@quadlet/core/search/active-filters';
import type { SavedSearch } from '@quadlet/core/search/saved-search';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services';
import { CardList } from '../../../ui/Card';
import { useDialogs } from '../../../ui/DialogProvider';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { ScrollArea } from '../../../ui/ScrollArea';
import { spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { useSearchState } from '../search-state';
import { useDeleteSavedSearch, useSavedSearches } from './queries';

function SavedSearchRow({ search }: { search: SavedSearch }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { askToConfirm } = useDialogs();
  const { setFilter } = useSearchState();
  const deleteSearch = useDeleteSavedSearch();
  const name = describeFilter(search.filter, useToday());

  function openSearch() {
    setFilter(search.filter);
    navigation.navigate('Tabs', { screen: 'Browse' });
  }

  async function confirmAndDeleteSearch() {
    const isConfirmed = await askToConfirm({
      title: 'Delete this search?',
      message: `You'll stop getting alerts for ${name}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteSearch.mutate(search.id);
  }

  return (
    <Row gap="none" style={styles.row}>
      <Column isFlexible>
        <ListRow icon={BellRing} label={name} accessory={null} onPress={openSearch} />
      </Column>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={`Delete ${name}`}
        isDisabled={!isOnline || deleteSearch.isPending}
        onPress={() => void confirmAndDeleteSearch()}
      />
    </Row>
  );
}

export function SavedSearchList() {
  const query = useSavedSearches();
  return (
    <ScrollArea>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={BellRing}
              title="No saved searches yet"
              message="Set your filters in Browse and save the search. We'll tell you when a match is posted."
            />
          ) : (
            <CardList>
              {items.map((search) => (
                <SavedSearchRow key={search.id} search={search} />
              ))}
            </CardList>
          )
        }
      </QueryView>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
