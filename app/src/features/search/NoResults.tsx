import { listActiveFilters } from '@quadlet/core/search/active-filters';
import { isEmptyFilter } from '@quadlet/core/search/filter';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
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
      message={`Nothing is listed at ${campus.name} right now. Be the first, or get an alert when someone posts.`}
      action={{
        label: 'Post the first listing',
        onPress: () => navigation.navigate('ListingEditor'),
      }}
    >
      <SaveSearchButton filter={{}} />
    </EmptyState>
  );
}

function NoMatches() {
  const { filter, setFilter } = useSearchState();
  const suggestion = useFilterToDrop(filter).data?.suggestion;
  const filterToDrop = listActiveFilters(filter, useToday()).find(
    ({ key }) => key === suggestion?.key,
  );
  return (
    <EmptyState
      icon={SearchX}
      title="No listings match"
      message="Try fewer filters, or get an alert when a match is posted."
      action={{ label: 'Clear Filters', onPress: () => setFilter({}) }}
    >
      {suggestion && filterToDrop && (
        <Button
          variant="secondary"
          label={`Drop ${filterToDrop.label} to see ${formatListingCount(suggestion.matchCount)}`}
          onPress={() => setFilter(filterToDrop.remainder)}
        />
      )}
      <SaveSearchButton filter={filter} />
    </EmptyState>
  );
}

export function NoResults() {
  return isEmptyFilter(useSearchState().filter) ? <EmptyCampus /> : <NoMatches />;
}
