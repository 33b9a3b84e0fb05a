import { listingTypeLabels, listingTypes } from '@quadlet/core/listings/attributes';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../client/use-debounced-value';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { MultipleChoice } from '../../../ui/form/ChipGroup';
import { Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { formatListingCount } from '../format';
import { useSearchSummary } from '../queries';
import { useSearchState } from '../search-state';
import { DateFilters } from './DateFilters';
import { MoreFilters } from './MoreFilters';
import { PriceFilters } from './PriceFilters';
import { RoomFilters } from './RoomFilters';
import { useFilterForm } from './use-filter-form';

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { filter, setFilter } = useSearchState();
  const form = useFilterForm(filter, (submittedFilter) => {
    setFilter(submittedFilter);
    onClose();
  });
  const summary = useSearchSummary(useDebouncedValue(form.draftFilter)).data;
  const hasCount = summary !== undefined && form.draftFilter !== null;

  const footer = (
    <Row isWrapping>
      <Button label="Clear all" variant="plain" onPress={form.clearValues} />
      <Button
        label={hasCount ? `Show ${formatListingCount(summary.matchCount)}` : 'Show listings'}
        onPress={form.submit}
        style={styles.submitButton}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer} submitCount={form.submitCount}>
      <MultipleChoice
        label="Type"
        options={listingTypes}
        getLabel={(type) => listingTypeLabels[type]}
        values={form.values.types ?? []}
        onChange={(types) => form.setValue('types', types)}
      />
      <PriceFilters form={form} histogram={summary?.priceHistogram} />
      <RoomFilters form={form} />
      <Divider />
      <DateFilters form={form} />
      <Divider />
      <MoreFilters form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ submitButton: { flexGrow: 1, flexShrink: 1 } });
