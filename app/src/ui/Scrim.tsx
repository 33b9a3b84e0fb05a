import { Pressable, StyleSheet } from 'react-native';
import { useColors } from './theme';

/** Dims what lies behind a sheet or a dialog. Screen readers use that one's own close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { scrim } = useColors();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    />
  );
}
