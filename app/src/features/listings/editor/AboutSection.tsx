import { spaceKindLabels, spaceKinds } from '@quadlet/core/listings/attributes';
import { isRoomRequest } from '@quadlet/core/listings/content';
import { BATHROOM_STEP, MAX_ROOM_COUNT } from '@quadlet/core/listings/limits';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo } from 'react';
import { useDebouncedValue } from '../../../client/use-debounced-value';
import { Banner } from '../../../ui/Banner';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { Stepper } from '../../../ui/form/Stepper';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/Section';
import { getDiscriminationWarning } from './discrimination-warning';
import type { EditorForm } from './use-editor-form';

const offerText = {
  heading: 'The place',
  title: 'Sunny room near campus',
  description: "What's it like to live there? Who else lives there?",
  space: 'What they get',
};

const requestText = {
  heading: 'About you',
  title: 'Tidy junior needs a fall room',
  description: 'What are you like to live with? What are you looking for?',
  space: 'What you need',
};

export function AboutSection({ form }: { form: EditorForm }) {
  const { values } = form;
  const needsRoom = isRoomRequest(values);
  const text = needsRoom ? requestText : offerText;
  // Screening a long description is too slow to run on each keystroke.
  const title = useDebouncedValue(values.title);
  const description = useDebouncedValue(values.description);
  const warning = useMemo(
    () => getDiscriminationWarning({ title, description }),
    [title, description],
  );

  return (
    <Section title={text.heading}>
      <TextField
        label="Title"
        placeholder={text.title}
        enterKeyHint="done"
        {...form.getTextProps('title')}
      />
      <TextField
        label="Description"
        placeholder={text.description}
        multiline
        {...form.getTextProps('description')}
      />
      <Banner tone="warning" icon={Scale} message={warning} />
      <SingleChoice
        label={text.space}
        options={spaceKinds}
        getLabel={(space) => spaceKindLabels[space]}
        value={values.space}
        onChange={(space) => form.setValue('space', space)}
      />
      {!needsRoom && (
        <>
          <Stepper
            label="Bedrooms"
            value={values.bedrooms}
            min={0}
            max={MAX_ROOM_COUNT}
            formatValue={(count) => (count === 0 ? 'Studio' : String(count))}
            onChange={(count) => form.setValue('bedrooms', count)}
          />
          <Stepper
            label="Bathrooms"
            hint={
              values.space === 'whole_place'
                ? undefined
                : 'Count every bedroom and bathroom in the home.'
            }
            value={values.bathrooms}
            min={BATHROOM_STEP}
            max={MAX_ROOM_COUNT}
            step={BATHROOM_STEP}
            onChange={(count) => form.setValue('bathrooms', count)}
          />
        </>
      )}
    </Section>
  );
}
