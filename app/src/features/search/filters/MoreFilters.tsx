import {
  amenities,
  amenityLabels,
  spaceKindLabels,
  spaceKinds,
} from '@quadlet/core/listings/attributes';
import { formatWalkingTime } from '@quadlet/core/search/walking-time';
import { MultipleChoice, SingleChoice } from '../../../ui/form/ChipGroup';
import { SwitchRow } from '../../../ui/form/SwitchRow';
import { CollapsibleSection } from '../../../ui/Section';
import type { FilterSectionProps } from './use-filter-form';

const ANY_DISTANCE = 0;
const MILE_OPTIONS = [ANY_DISTANCE, 0.5, 1, 2, 5];

function formatDistanceOption(miles: number): string {
  if (miles === ANY_DISTANCE) return 'Any distance';
  const walkingTime = formatWalkingTime(miles);
  return walkingTime ? `${miles} mi · ${walkingTime}` : `${miles} mi`;
}

export function MoreFilters({ form: { values, setValue } }: FilterSectionProps) {
  const { spaces = [], amenities: chosenAmenities = [], utilitiesIncluded = false } = values;
  const { maxMiles = ANY_DISTANCE } = values;
  const hasChoice =
    spaces.length > 0 ||
    chosenAmenities.length > 0 ||
    utilitiesIncluded ||
    maxMiles !== ANY_DISTANCE;
  return (
    <CollapsibleSection
      title="More filters"
      hint="Kind of space, amenities and distance"
      isForcedOpen={hasChoice}
    >
      <MultipleChoice
        label="Kind of space"
        options={spaceKinds}
        getLabel={(space) => spaceKindLabels[space]}
        values={spaces}
        onChange={(choices) => setValue('spaces', choices)}
      />
      <MultipleChoice
        label="Must have"
        options={amenities}
        getLabel={(amenity) => amenityLabels[amenity]}
        values={chosenAmenities}
        onChange={(choices) => setValue('amenities', choices)}
      />
      <SwitchRow
        label="Utilities included"
        value={utilitiesIncluded}
        onChange={(isOn) => setValue('utilitiesIncluded', isOn)}
      />
      <SingleChoice
        label="Distance from campus"
        options={MILE_OPTIONS}
        getLabel={formatDistanceOption}
        value={maxMiles}
        onChange={(miles) => setValue('maxMiles', miles === ANY_DISTANCE ? undefined : miles)}
      />
    </CollapsibleSection>
  );
}
