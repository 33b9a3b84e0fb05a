import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../client/use-debounced-value';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { formatListingCount } from '../format';
import { useSearchSummary } from '../queries';
import { useSearchState } from '../search-state';
import { DateFilters } from './DateFilters';
import { HomeFilters } from './HomeFilters';
import { MoreFilters } from './MoreFilters';
import { PriceFilters } from './PriceFilters';
import { useFilterForm } from './use-filter-form';

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { filter, setFilter } = useSearchState();
  const form = useFilterForm(filter, (submittedFilter) => {
    setFilter(submittedFilter);
    onClose();
  });
  const { matchCount, priceHistogram } = useSearchSummary(useDebouncedValue(form.draftFilter));
  const hasCount = matchCount !== undefined && form.draftFilter !== null;

  const footer = (
    <Row isWrapping>
      <Button label="Clear all" variant="plain" onPress={form.clearValues} />
      <Button
        label={hasCount ? `Show ${formatListingCount(matchCount)}` : 'Show listings'}
        onPress={form.submit}
        style={styles.submitButton}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer} submitCount={form.submitCount}>
      <DateFilters form={form} />
      <Divider />
      <PriceFilters form={form} histogram={priceHistogram} />
      <Divider />
      <HomeFilters form={form} />
      <Divider />
      <MoreFilters form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ submitButton: { flexGrow: 1, flexShrink: 1 } });
