import { BATHROOM_STEP, MAX_ROOM_COUNT } from '@quadlet/core/listings/limits';
import { Stepper } from '../../../ui/form/Stepper';
import { Column } from '../../../ui/Layout';
import type { FilterSectionProps } from './use-filter-form';

const formatMinimum = (count: number) => (count === 0 ? 'Any' : `${count}+`);
const minimumProps = { min: 0, max: MAX_ROOM_COUNT, formatValue: formatMinimum };

export function RoomFilters({ form: { values, setValue } }: FilterSectionProps) {
  return (
    <Column gap="sm">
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
    </Column>
  );
}
