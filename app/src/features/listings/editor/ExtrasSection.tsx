import { amenities, amenityLabels } from '@quadlet/core/listings/attributes';
import { MultipleChoice } from '../../../ui/form/ChipGroup';
import { SwitchRow } from '../../../ui/form/SwitchRow';
import { DollarField } from '../../../ui/form/DollarField';
import { CollapsibleSection } from '../../../ui/Section';
import type { EditorForm } from './use-editor-form';

export function ExtrasSection({ form }: { form: EditorForm }) {
  const { values } = form;
  return (
    <CollapsibleSection
      title="More details"
      hint="Amenities, utilities and deposit. All optional."
      isForcedOpen={(form.getError('utilitiesMonthly') ?? form.getError('deposit')) !== undefined}
    >
      <MultipleChoice
        label="Amenities"
        options={amenities}
        getLabel={(amenity) => amenityLabels[amenity]}
        values={values.amenities}
        onChange={(selected) => form.setValue('amenities', selected)}
      />
      <SwitchRow
        label="Utilities included"
        value={values.utilitiesIncluded}
        onChange={(isIncluded) => form.setValue('utilitiesIncluded', isIncluded)}
      />
      {!values.utilitiesIncluded && (
        <DollarField
          label="Utilities per month"
          hint="An estimate is fine."
          {...form.getTextProps('utilitiesMonthly')}
        />
      )}
      <DollarField label="Deposit" {...form.getTextProps('deposit')} />
    </CollapsibleSection>
  );
}
