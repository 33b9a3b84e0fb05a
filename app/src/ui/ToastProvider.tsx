import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../client/errors';
import { createRequiredContext } from '../required-context';
import { Text } from './Text';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from './theme';

const TOAST_DURATION_MS = 4000;
const NAVIGATION_BAR_CLEARANCE = sizes.touchTarget + spacing.xl;

const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');
export { useShowToast };

/** Returns a function that fits a mutation's `onError`. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback((error) => showToast(getErrorMessage(error)), [showToast]);
}

/** Toasts appear below the navigation bar, where the keyboard cannot cover them. */
export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { top: insets.top + NAVIGATION_BAR_CLEARANCE }]}>
          <Text variant="small" color="background" isStrong>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...floatingShadow,
  },
}));
