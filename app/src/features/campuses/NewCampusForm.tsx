import { newCampusSchema } from '@quadlet/core/campuses/new-campus';
import type { Point } from '@quadlet/core/geo';
import { useState } from 'react';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { FormIntro } from '../accounts/FormIntro';
import { SignOutButton } from '../accounts/SignOutButton';
import { AddressField } from '../places/AddressField';
import { useCreateCampus } from './queries';

interface NewCampusFormProps {
  domain: string;
  suggestedName: string | null;
}

interface NewCampusValues {
  name: string;
  point: Point | null;
}

export function NewCampusForm({ domain, suggestedName }: NewCampusFormProps) {
  const creation = useCreateCampus();
  const [townText, setTownText] = useState('');
  const initialValues: NewCampusValues = { name: suggestedName ?? '', point: null };
  const form = useForm({ schema: newCampusSchema, initialValues, onSubmit: creation.mutateAsync });

  const footer = <SubmitButton form={form} label="Add campus" />;

  return (
    <Screen footer={footer} submitCount={form.submitCount}>
      <FormIntro
        title="Add your campus"
        message={`You're the first student from ${domain}. Name your school and put the pin on its campus.`}
      />
      <TextField
        label="University name"
        {...form.getTextProps('name')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <AddressField
        label="Town or ZIP"
        value={{ addressText: townText, point: form.values.point }}
        error={form.getError('point')}
        onChange={({ addressText, point }) => {
          setTownText(addressText);
          form.setValue('point', point);
        }}
      />
      <SignOutButton />
    </Screen>
  );
}
