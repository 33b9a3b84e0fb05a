import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

// No screen uses `presentation: 'modal'`: on iOS it would cover the app's dialogs and toasts.
export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleAlign: 'center',
  headerTitleStyle: { fontWeight: '600' },
};
