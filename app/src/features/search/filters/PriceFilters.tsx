import type { PriceHistogram } from '@quadlet/core/search/results';
import { Field } from '../../../ui/form/Field';
import { TextField } from '../../../ui/form/TextField';
import { Column } from '../../../ui/Layout';
import { FieldPair } from './FieldPair';
import { PriceHistogramChart } from './PriceHistogramChart';
import type { FilterSectionProps } from './use-filter-form';

interface PriceFiltersProps extends FilterSectionProps {
  histogram: PriceHistogram | undefined;
}

const priceInputProps = { inputMode: 'numeric', enterKeyHint: 'done', placeholder: 'Any' } as const;

export function PriceFilters({ form, histogram }: PriceFiltersProps) {
  return (
    <Column>
      <Field label="Price per month">
        <PriceHistogramChart
          histogram={histogram}
          minPrice={form.draftFilter?.minPrice}
          maxPrice={form.draftFilter?.maxPrice}
        />
      </Field>
      <FieldPair
        start={
          <TextField label="Min price" {...priceInputProps} {...form.getTextProps('minPrice')} />
        }
        end={
          <TextField label="Max price" {...priceInputProps} {...form.getTextProps('maxPrice')} />
        }
      />
    </Column>
  );
}
