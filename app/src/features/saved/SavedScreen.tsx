import type { Favorite } from '@quadlet/core/saved/favorite';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useManualRefresh } from '../../client/use-manual-refresh';
import { useRefetchOnFocus } from '../../client/use-refetch-on-focus';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { TabScreen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { CardFeed } from '../search/cards/CardFeed';
import { ResultCard } from '../search/cards/ResultCard';
import { SavedSearchList } from '../search/saved-searches/SavedSearchList';
import { useFavorites } from './queries';
import { UnavailableFavorite } from './UnavailableFavorite';

const sections = ['Listings', 'Searches'] as const;

const getFavoriteKey = (favorite: Favorite) => favorite.listingId;
const renderFavorite = ({ item }: { item: Favorite }) =>
  item.listing ? <ResultCard listing={item.listing} /> : <UnavailableFavorite favorite={item} />;

function NoFavorites() {
  const navigation = useNavigation();
  const openBrowse = () => navigation.navigate('Tabs', { screen: 'Browse' });
  return (
    <EmptyState
      icon={Heart}
      title="Nothing saved yet"
      message="Tap the heart on a listing to keep it here. We'll tell you if its price drops."
      action={{ label: 'Browse listings', onPress: openBrowse }}
    />
  );
}

export function SavedScreen() {
  const [section, setSection] = useState<(typeof sections)[number]>('Listings');
  const query = useFavorites();
  const { isRefreshing, canRefresh, startRefresh } = useManualRefresh(query.refetch);
  useRefetchOnFocus(query);

  const refreshButton = section === 'Listings' && (
    <IconButton icon={RefreshCw} label="Refresh" isDisabled={!canRefresh} onPress={startRefresh} />
  );

  return (
    <TabScreen title="Saved" actions={refreshButton} isScrollable={false}>
      <Row role="radiogroup" aria-label="Saved items" style={styles.sections}>
        {sections.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
      </Row>
      {section === 'Searches' ? (
        <SavedSearchList />
      ) : (
        <CardFeed
          query={query}
          getKey={getFavoriteKey}
          renderItem={renderFavorite}
          emptyState={<NoFavorites />}
          isRefreshing={isRefreshing}
          onRefresh={startRefresh}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
