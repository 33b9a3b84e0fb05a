import { isEmptyFilter } from '@quadlet/core/search/filter';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/Layout';
import { spacing } from '../../ui/theme';
import { RoommateProfileInvite } from '../roommates/RoommateProfileInvite';
import { SaveSearchButton } from './saved-searches/SaveSearchButton';
import { useSearchState } from './search-state';
import { SubletPairs } from './SubletPairs';

export function ResultsHeader({ hasResults }: { hasResults: boolean }) {
  const { filter } = useSearchState();
  return (
    <Column gap="sm" style={styles.header}>
      {hasResults && !isEmptyFilter(filter) && <SaveSearchButton filter={filter} />}
      {filter.types?.includes('roommate') && <RoommateProfileInvite />}
      <SubletPairs filter={filter} />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
