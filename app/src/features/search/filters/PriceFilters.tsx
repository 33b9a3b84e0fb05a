import type { PriceHistogram } from '@quadlet/core/search/results';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/Section';
import { FieldPair } from './FieldPair';
import { PriceSlider } from './PriceSlider';
import { parseTypedPrice, type FilterSectionProps } from './use-filter-form';

interface PriceFiltersProps extends FilterSectionProps {
  histogram: PriceHistogram | undefined;
}

const priceInputProps = { inputMode: 'numeric', enterKeyHint: 'done', placeholder: 'Any' } as const;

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
          <TextField label="Min price" {...priceInputProps} {...form.getTextProps('minPrice')} />
        }
        end={
          <TextField label="Max price" {...priceInputProps} {...form.getTextProps('maxPrice')} />
        }
      />
    </Section>
  );
}
