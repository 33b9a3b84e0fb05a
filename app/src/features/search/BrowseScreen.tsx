import type { SearchResult } from '@quadlet/core/search/results';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useManualRefresh } from '../../client/use-manual-refresh';
import { useRefetchOnFocus } from '../../client/use-refetch-on-focus';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/Screen';
import { useCampus } from '../accounts/session';
import { CardFeed } from './cards/CardFeed';
import { ResultCard } from './cards/ResultCard';
import { SearchControls } from './filters/SearchControls';
import { SortChip } from './filters/SortChip';
import { NoResults } from './NoResults';
import { useSearchResults } from './queries';
import { ResultsHeader } from './ResultsHeader';
import { useSavedSearchLink } from './saved-searches/use-saved-search-link';
import { useSearchState } from './search-state';

const getResultKey = (result: SearchResult) => result.id;
const renderResult = ({ item }: { item: SearchResult }) => <ResultCard listing={item} />;
/** One element for every render, so that React skips it when only the results change. */
const searchControls = <SearchControls leadingChip={<SortChip />} />;

export function BrowseScreen() {
  const navigation = useNavigation();
  const campus = useCampus();
  const { filter, sort } = useSearchState();
  const [isScrolled, setIsScrolled] = useState(false);
  const { query, refetchFirstPage } = useSearchResults(filter, sort, { isScrolled });
  const { isRefreshing, canRefresh, startRefresh } = useManualRefresh(refetchFirstPage);
  useRefetchOnFocus(query);
  useSavedSearchLink();

  const actions = (
    <>
      <IconButton
        icon={RefreshCw}
        label="Refresh"
        isDisabled={!canRefresh}
        onPress={startRefresh}
      />
      <IconButton
        icon={Plus}
        label="Post a listing"
        variant="filled"
        onPress={() => navigation.navigate('ListingEditor')}
      />
    </>
  );

  return (
    <TabScreen title="Browse" subtitle={campus.name} actions={actions} isScrollable={false}>
      {searchControls}
      <CardFeed
        query={query}
        scrollResetKey={JSON.stringify([filter, sort])}
        getKey={getResultKey}
        renderItem={renderResult}
        header={<ResultsHeader hasResults={Boolean(query.data?.length)} />}
        emptyState={<NoResults />}
        isRefreshing={isRefreshing}
        onRefresh={startRefresh}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      />
    </TabScreen>
  );
}
