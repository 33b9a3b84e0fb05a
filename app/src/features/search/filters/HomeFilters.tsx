import { listingTypeLabels, listingTypes } from '@quadlet/core/listings/attributes';
import { BATHROOM_STEP, MAX_ROOM_COUNT } from '@quadlet/core/listings/limits';
import { MultipleChoice } from '../../../ui/form/ChipGroup';
import { Stepper } from '../../../ui/form/Stepper';
import { Section } from '../../../ui/Section';
import type { FilterSectionProps } from './use-filter-form';

const formatMinimum = (count: number) => (count === 0 ? 'Any' : `${count}+`);
const minimumProps = { min: 0, max: MAX_ROOM_COUNT, formatValue: formatMinimum };

export function HomeFilters({ form: { values, setValue } }: FilterSectionProps) {
  return (
    <Section title="The place">
      <MultipleChoice
        label="Type"
        options={listingTypes}
        getLabel={(type) => listingTypeLabels[type]}
        values={values.types ?? []}
        onChange={(types) => setValue('types', types)}
      />
      <Stepper
        label="Bedrooms"
        {...minimumProps}
        value={values.minBedrooms ?? 0}
        onChange={(count) => setValue('minBedrooms', count)}
      />
      <Stepper
        label="Bathrooms"
        {...minimumProps}
        step={BATHROOM_STEP}
        value={values.minBathrooms ?? 0}
        onChange={(count) => setValue('minBathrooms', count)}
      />
    </Section>
  );
}
