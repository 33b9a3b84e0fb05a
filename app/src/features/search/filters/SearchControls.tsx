import { listingTypeLabels, listingTypes } from '@quadlet/core/listings/attributes';
import { listActiveFilters } from '@quadlet/core/search/active-filters';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { radii, spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { useSearchState } from '../search-state';
import { FilterSheet } from './FilterSheet';
import { SearchBox } from './SearchBox';

/** The search box, the filter sheet and the chips, above both the list and the map. */
export function SearchControls({ leadingChip }: { leadingChip?: ReactNode }) {
  const { filter, setFilter } = useSearchState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The keywords are shown in the search box instead.
  const activeFilters = listActiveFilters(filter, useToday()).filter(({ key }) => key !== 'q');
  const typeShortcuts = filter.types ? [] : listingTypes;

  return (
    <View>
      <Row style={styles.searchRow}>
        <SearchBox keywords={filter.q ?? ''} onChange={(q) => setFilter({ ...filter, q })} />
        <Button
          label="Filters"
          variant="secondary"
          icon={SlidersHorizontal}
          onPress={() => setIsSheetOpen(true)}
          style={styles.filtersButton}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {leadingChip}
        {activeFilters.map(({ key, label, remainder }) => (
          <Chip key={key} label={label} isRemovable onPress={() => setFilter(remainder)} />
        ))}
        {typeShortcuts.map((type) => (
          <Chip
            key={type}
            label={listingTypeLabels[type]}
            onPress={() => setFilter({ ...filter, types: [type] })}
          />
        ))}
      </ScrollView>
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: spacing.lg },
  filtersButton: { borderRadius: radii.round },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
