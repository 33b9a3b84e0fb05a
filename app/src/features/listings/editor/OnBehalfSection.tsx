import { SwitchRow } from '../../../ui/form/SwitchRow';
import { TextField } from '../../../ui/form/TextField';
import { Column } from '../../../ui/Layout';
import type { EditorForm } from './use-editor-form';

export function OnBehalfSection({ form }: { form: EditorForm }) {
  return (
    <Column>
      <SwitchRow
        label="I'm posting on behalf of someone"
        hint="Such as a landlord or a roommate who is leaving."
        value={form.values.onBehalfOf}
        onChange={(isOnBehalf) => form.setValue('onBehalfOf', isOnBehalf)}
      />
      {form.values.onBehalfOf && (
        <TextField
          label="Owner's first name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          {...form.getTextProps('onBehalfName')}
        />
      )}
    </Column>
  );
}
