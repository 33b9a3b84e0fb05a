import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../Icon';
import { sizes, spacing, useColors } from '../theme';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Shown before the text. */
  icon?: LucideIcon;
  /** An `IconButton` at the end of the box. */
  accessory?: ReactElement;
}

export function TextField({ label, hint, error, icon, accessory, ...inputProps }: TextFieldProps) {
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
            icon && styles.withIcon,
            accessory && styles.withAccessory,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textMuted" size={sizes.iconSmall} />
          </View>
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: { minHeight: sizes.control * 2.5, textAlignVertical: 'top' },
  withIcon: { paddingLeft: spacing.xxl },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  withAccessory: { paddingRight: sizes.control },
  accessory: { position: 'absolute', right: 0 },
});
