import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSessionState } from '../features/accounts/session';
import { useProfileRefresh } from '../features/accounts/use-profile-refresh';
import { ChatProvider } from '../features/chat/ChatProvider';
import { usePushRegistration } from '../features/notifications/use-push-registration';
import { SearchProvider } from '../features/search/SearchProvider';
import { useNavigationTheme } from './navigation-theme';
import { OnboardingStack } from './OnboardingStack';
import { openLink } from './open-link';
import { usePendingLink } from './PendingLinkProvider';
import type { StackParams } from './routes';
import { StudentStack } from './StudentStack';

function StudentNavigator() {
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const { link, clearLink } = usePendingLink();
  useProfileRefresh();
  usePushRegistration();

  useEffect(() => {
    if (!isReady || !link) return;
    openLink(navigation, link);
    clearLink();
  }, [isReady, link, clearLink, navigation]);

  return (
    <ChatProvider>
      <SearchProvider>
        <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
          <StudentStack />
        </NavigationContainer>
      </SearchProvider>
    </ChatProvider>
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const profile = useSessionState().session?.profile;

  if (profile?.emailVerified && profile.university)
    return <StudentNavigator key={profile.university.id} />;
  return (
    <NavigationContainer theme={theme}>
      <OnboardingStack profile={profile} />
    </NavigationContainer>
  );
}
