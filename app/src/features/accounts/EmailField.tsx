import { TextField, type TextFieldProps } from '../../ui/form/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="College email"
      placeholder="you@college.edu"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field that is marked as the user name.
      textContentType="username"
      {...props}
    />
  );
}
