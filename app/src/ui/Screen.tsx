import { HeaderHeightContext } from '@react-navigation/elements';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../services';
import { Banner } from './Banner';
import { Footer } from './Footer';
import { Column, Row } from './Layout';
import { ScrollArea } from './ScrollArea';
import { Heading, Text } from './Text';
import { createThemedStyles, sizes, spacing } from './theme';

interface ScreenBodyProps {
  /** False when the children bring their own list, map or scroll view. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** From `useForm`. Each change scrolls to the first field with an error. */
  submitCount?: number;
}

interface ScreenProps extends ScreenBodyProps {
  /** The edges that no navigation bar covers. */
  safeEdges?: ('top' | 'bottom')[];
  header?: ReactNode;
}

/** Handles safe areas, the keyboard, scrolling and the offline bar for every screen. */
export function Screen({
  isScrollable = true,
  safeEdges = ['bottom'],
  header,
  footer,
  submitCount,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  // An edge-to-edge screen gives up the status bar's area while the offline bar shows.
  const needsTopInset = safeEdges.includes('top') || (!isOnline && headerHeight === 0);
  const paddingTop = needsTopInset ? insets.top : 0;
  const paddingBottom = safeEdges.includes('bottom') ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.body}
      >
        {!isOnline && <Banner isBar tone="warning" icon={WifiOff} message="Offline" />}
        {header}
        <View style={styles.body}>
          {isScrollable ? <ScrollArea submitCount={submitCount}>{children}</ScrollArea> : children}
        </View>
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </View>
  );
}

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
}

/** A tab has a large title in place of a navigation bar. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...bodyProps
}: PropsWithChildren<TabScreenProps>) {
  const styles = useStyles();
  const header = (
    <Row gap="xs" style={styles.tabHeader}>
      <Column gap="none" isFlexible>
        <Heading variant="display">{title}</Heading>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
  return <Screen {...bodyProps} safeEdges={['top']} header={header} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  tabHeader: {
    minHeight: sizes.touchTarget + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
