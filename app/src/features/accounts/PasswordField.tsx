import { MIN_PASSWORD_LENGTH } from '@quadlet/core/accounts/inputs';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { TextField, type TextFieldProps } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';

interface PasswordFieldProps extends TextFieldProps {
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...props }: PasswordFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
