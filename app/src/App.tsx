import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountProvider } from './features/accounts/AccountProvider';
import { SessionProvider } from './features/accounts/SessionProvider';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Ports } from './ports';
import { PortsContext, ServerUrlContext } from './services';
import { DialogProvider } from './ui/DialogProvider';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { useIsDarkTheme } from './ui/theme';
import { ToastProvider } from './ui/ToastProvider';

interface AppProps {
  serverUrl: string;
  ports: Ports;
}

export function App({ serverUrl, ports }: AppProps) {
  const isDarkTheme = useIsDarkTheme();
  return (
    <PortsContext value={ports}>
      <ServerUrlContext value={serverUrl}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
          <PendingLinkProvider>
            <ErrorBoundary>
              <ToastProvider>
                <SessionProvider>
                  <AccountProvider>
                    <DialogProvider>
                      <RootNavigator />
                    </DialogProvider>
                  </AccountProvider>
                </SessionProvider>
              </ToastProvider>
            </ErrorBoundary>
          </PendingLinkProvider>
        </SafeAreaProvider>
      </ServerUrlContext>
    </PortsContext>
  );
}
