import { listingTypeLabels, listingTypes } from '@quadlet/core/listings/attributes';
import { listActiveFilters } from '@quadlet/core/search/active-filters';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { ChipScroller } from '../../../ui/ChipScroller';
import { Row } from '../../../ui/Layout';
import { spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { useSearchState } from '../search-state';
import { FiltersButton } from './FiltersButton';
import { FilterSheet } from './FilterSheet';
import { SearchBox } from './SearchBox';

/** The search box, the filter sheet and the chips, above both the list and the map. */
export function SearchControls({ leadingChip }: { leadingChip?: ReactNode }) {
  const { filter, setFilter } = useSearchState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The keywords are shown in the search box instead.
  const activeFilters = listActiveFilters(filter, useToday()).filter(({ key }) => key !== 'q');
  const hasDates = (filter.from ?? filter.to) !== undefined;
  const typeShortcuts = filter.types ? [] : listingTypes;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <Row style={styles.searchRow}>
        <SearchBox keywords={filter.q ?? ''} onChange={(q) => setFilter({ ...filter, q })} />
        <FiltersButton activeFilterCount={activeFilters.length} onPress={openSheet} />
      </Row>
      {/* A new key resets the scroll offset, so that the active filters are in view. */}
      <ChipScroller key={activeFilters.length} style={styles.chips}>
        {leadingChip}
        {activeFilters.map(({ key, label, remainder }) => (
          <Chip key={key} label={label} isRemovable onPress={() => setFilter(remainder)} />
        ))}
        {!hasDates && <Chip icon={CalendarIcon} label="Dates" onPress={openSheet} />}
        {typeShortcuts.map((type) => (
          <Chip
            key={type}
            label={listingTypeLabels[type]}
            onPress={() => setFilter({ ...filter, types: [type] })}
          />
        ))}
      </ChipScroller>
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: spacing.lg },
  chips: { marginVertical: spacing.xs },
});
