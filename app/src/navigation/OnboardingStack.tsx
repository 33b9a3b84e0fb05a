import type { Profile } from '@quadlet/core/accounts/profile';
import { ResetPasswordScreen } from '../features/accounts/ResetPasswordScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { VerifyEmailScreen } from '../features/accounts/VerifyEmailScreen';
import { WelcomeScreen } from '../features/accounts/WelcomeScreen';
import { CampusConfirmScreen } from '../features/campuses/CampusConfirmScreen';
import { Stack, stackOptions } from './stack';

/** Only the screens of the current step exist, so no link or back gesture can skip a step. */
export function OnboardingStack({ profile }: { profile: Profile | undefined }) {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {!profile && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
          <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Sign Up' }} />
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign In' }} />
          <Stack.Screen
            name="ResetPassword"
            component={ResetPasswordScreen}
            options={{ title: 'Reset Password' }}
          />
        </>
      )}
      {profile?.emailVerified === false && (
        <Stack.Screen
          name="VerifyEmail"
          component={VerifyEmailScreen}
          options={{ title: 'Verify Email' }}
        />
      )}
      {profile?.emailVerified === true && (
        <Stack.Screen
          name="CampusConfirm"
          component={CampusConfirmScreen}
          options={{ title: 'Confirm Your Campus' }}
        />
      )}
    </Stack.Navigator>
  );
}
