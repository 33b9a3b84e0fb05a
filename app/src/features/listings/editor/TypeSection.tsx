import {
  listingTypeLabels,
  listingTypes,
  type ListingType,
} from '@quadlet/core/listings/attributes';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { Column } from '../../../ui/Layout';
import type { EditorForm } from './use-editor-form';

const hintByType: Partial<Record<ListingType, string>> = {
  rental: 'A new lease, signed with the landlord.',
  sublet: 'Someone takes your place for part of your lease.',
};

export function TypeSection({ form }: { form: EditorForm }) {
  const { type, needsRoom } = form.values;
  return (
    <Column>
      <SingleChoice
        label="What are you posting?"
        hint={hintByType[type]}
        options={listingTypes}
        getLabel={(option) => listingTypeLabels[option]}
        value={type}
        onChange={(option) => form.setValue('type', option)}
      />
      {type === 'roommate' && (
        <SingleChoice
          label="Your situation"
          options={[false, true]}
          getLabel={(option) => (option ? 'I need a room' : 'I have a room')}
          value={needsRoom}
          onChange={(option) => form.setValue('needsRoom', option)}
        />
      )}
    </Column>
  );
}
