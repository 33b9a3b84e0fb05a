import type { PriceHistogram } from '@quadlet/core/search/results';
import { DollarField } from '../../../ui/form/DollarField';
import { FieldPair } from '../../../ui/form/FieldPair';
import { Section } from '../../../ui/Section';
import { PriceSlider } from './PriceSlider';
import { parseTypedPrice, type FilterSectionProps } from './use-filter-form';

interface PriceFiltersProps extends FilterSectionProps {
  histogram: PriceHistogram | undefined;
}

export function PriceFilters({ form, histogram }: PriceFiltersProps) {
  return (
    <Section title="Price per month">
      <PriceSlider
        histogram={histogram}
        minPrice={parseTypedPrice(form.values.minPrice)}
        maxPrice={parseTypedPrice(form.values.maxPrice)}
        onChange={(name, price) => form.setValue(name, String(price ?? ''))}
      />
      <FieldPair
        start={
          <DollarField label="Min price" placeholder="Any" {...form.getTextProps('minPrice')} />
        }
        end={<DollarField label="Max price" placeholder="Any" {...form.getTextProps('maxPrice')} />}
      />
    </Section>
  );
}
