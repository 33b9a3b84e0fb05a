import { isEmptyFilter, type ListingFilter } from '@quadlet/core/search/filter';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { RoommateProfileInvite } from '../roommates/RoommateProfileInvite';
import { formatListingCount } from './format';
import { useSearchSummary } from './queries';
import { SaveSearchButton } from './saved-searches/SaveSearchButton';
import { useSearchState } from './search-state';
import { SubletPairs } from './SubletPairs';

function MatchCountRow({ filter }: { filter: ListingFilter }) {
  const { matchCount } = useSearchSummary(filter);
  return (
    <Row isSpread isWrapping style={styles.countRow}>
      <Text aria-live="polite" variant="small" isStrong>
        {matchCount === undefined ? 'Listings' : formatListingCount(matchCount)}
      </Text>
      <SaveSearchButton filter={filter} />
    </Row>
  );
}

export function ResultsHeader({ hasResults }: { hasResults: boolean }) {
  const { filter } = useSearchState();
  return (
    <Column gap="none" style={styles.header}>
      {hasResults && !isEmptyFilter(filter) && <MatchCountRow filter={filter} />}
      {filter.types?.includes('roommate') && <RoommateProfileInvite style={styles.invite} />}
      <SubletPairs filter={filter} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.sm },
  countRow: { rowGap: spacing.none },
  invite: { paddingBottom: spacing.lg },
});
