import { APP_NAME } from '@quadlet/core/links';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { usePendingLink } from '../../navigation/PendingLinkProvider';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { IconList } from './IconList';
import { useSessionState } from './session';
import { WelcomeIllustration } from './WelcomeIllustration';

const benefits = [
  { icon: MapPin, text: 'Rentals, sublets and roommates' },
  { icon: BadgeCheck, text: 'Verified students at your school' },
  { icon: MessageCircle, text: 'Chat without sharing your number' },
];

function useSignInPrompt(): string | undefined {
  const { link } = usePendingLink();
  const { hasExpired } = useSessionState();
  if (link?.screen === 'verify') return 'Sign in to finish verifying your email.';
  if (link) return 'Sign in to open that link.';
  return hasExpired ? 'You were signed out. Sign in to pick up where you left off.' : undefined;
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const signInPrompt = useSignInPrompt();
  const footer = (
    <>
      <Banner tone="accent" message={signInPrompt} />
      <Button label="Sign Up" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Sign In" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );

  return (
    <Screen safeEdges={['top', 'bottom']} footer={footer}>
      <View style={styles.hero}>
        <Column gap="sm" style={styles.heroText}>
          <Text variant="title" color="accent" isCentered>
            {APP_NAME}
          </Text>
          <Heading variant="display" isCentered>
            {'Find your place\nnear campus'}
          </Heading>
        </Column>
        <WelcomeIllustration />
        <View style={styles.ground} />
      </View>
      <IconList items={benefits} color="accent" />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    borderRadius: radii.xl,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  heroText: {
    flexGrow: 0.4,
    justifyContent: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  ground: { height: radii.xl, backgroundColor: colors.accent },
}));
