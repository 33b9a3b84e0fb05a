import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { sizes, useColors } from '../theme';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** An `IconButton` at the end of the box. */
  accessory?: ReactElement;
}

export function TextField({ label, hint, error, accessory, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const inputStyles = useInputStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          // A multiline input then grows, and iOS scrolls its caret above the keyboard.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          style={[
            inputStyles.box,
            inputStyles.text,
            error !== undefined && inputStyles.invalid,
            inputProps.multiline && styles.multiline,
            accessory && styles.withAccessory,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: { minHeight: sizes.control * 2.5, textAlignVertical: 'top' },
  withAccessory: { paddingRight: sizes.control },
  accessory: { position: 'absolute', right: 0 },
});
