import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { TextField, type TextFieldProps } from './TextField';

export function DollarField(props: TextFieldProps) {
  return <TextField icon={DollarSign} inputMode="numeric" enterKeyHint="done" {...props} />;
}
