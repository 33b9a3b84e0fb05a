import { MAX_KEYWORDS_LENGTH } from '@quadlet/core/search/filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useDebouncedValue } from '../../../client/use-debounced-value';
import { useInputStyles } from '../../../ui/form/input-styles';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, radii, sizes, spacing, useColors } from '../../../ui/theme';

interface SearchBoxProps {
  keywords: string;
  /** Called once typing pauses. */
  onChange: (keywords: string) => void;
}

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export function SearchBox({ keywords, onChange }: SearchBoxProps) {
  const colors = useColors();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [text, setText] = useState(keywords);

  // Follows a change made elsewhere, such as Clear Filters or the other tab's box.
  const [previousKeywords, setPreviousKeywords] = useState(keywords);
  const debouncedKeywords = useDebouncedValue(text.trim());
  if (keywords !== previousKeywords) {
    setPreviousKeywords(keywords);
    if (keywords !== debouncedKeywords) setText(keywords);
  }

  const reportKeywords = useEffectEvent((typedKeywords: string) => {
    if (typedKeywords !== keywords) onChange(typedKeywords);
  });
  useEffect(() => reportKeywords(debouncedKeywords), [debouncedKeywords]);

  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label="Search listings"
        placeholder="Search"
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={setText}
        maxLength={MAX_KEYWORDS_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[inputStyles.box, inputStyles.text, styles.input, text !== '' && styles.filledInput]}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textMuted" />
      </View>
      {text !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label="Clear search" onPress={() => setText('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center' },
  input: {
    paddingLeft: sizes.touchTarget,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  filledInput: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
}));
