import { TextField, type TextFieldProps } from '../../ui/form/TextField';

export function DisplayNameField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Display name"
      hint="Shown on your listings and in chats"
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="given-name"
      enterKeyHint="done"
      {...props}
    />
  );
}
