import { listActiveFilters } from '@quadlet/core/search/active-filters';
import { isEmptyFilter } from '@quadlet/core/search/filter';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { sizes } from '../../ui/theme';
import { useCampus, useToday } from '../accounts/session';
import { formatListingCount } from './format';
import { useFilterToDrop } from './queries';
import { SaveSearchButton } from './saved-searches/SaveSearchButton';
import { useSearchState } from './search-state';

function EmptyCampus() {
  const navigation = useNavigation();
  const campus = useCampus();
  return (
    <EmptyState
      icon={House}
      title="No listings match"
      message={`Nothing is listed at ${campus.name} right now. Be the first, or save this search to hear when someone posts.`}
      action={{
        label: 'Post the first listing',
        onPress: () => navigation.navigate('ListingEditor'),
      }}
    >
      <SaveSearchButton filter={{}} />
    </EmptyState>
  );
}

function DropFilterButton() {
  const today = useToday();
  const { filter, setFilter } = useSearchState();
  const { data, isLoading } = useFilterToDrop(filter);
  if (isLoading) return <Skeleton width="70%" height={sizes.control} radius="md" />;

  const suggestion = data?.suggestion;
  const filterToDrop = listActiveFilters(filter, today).find(({ key }) => key === suggestion?.key);
  if (!suggestion || !filterToDrop) return null;
  const { key, label, remainder } = filterToDrop;
  const quotedLabel = key === 'q' ? label : `“${label}”`;
  return (
    <Button
      variant="secondary"
      label={`${formatListingCount(suggestion.matchCount)} without ${quotedLabel}`}
      onPress={() => setFilter(remainder)}
    />
  );
}

function NoMatches() {
  const { filter, setFilter } = useSearchState();
  return (
    <EmptyState
      icon={SearchX}
      title="No listings match"
      message="Try fewer filters, or save this search to get an alert when a match is posted."
      action={{ label: 'Clear Filters', onPress: () => setFilter({}) }}
    >
      <DropFilterButton />
      <SaveSearchButton filter={filter} />
    </EmptyState>
  );
}

export function NoResults() {
  const { filter } = useSearchState();
  return isEmptyFilter(filter) ? <EmptyCampus /> : <NoMatches />;
}
