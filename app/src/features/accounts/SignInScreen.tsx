import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { credentialsSchema } from '@quadlet/core/accounts/inputs';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, usePorts } from '../../services';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { useNextField } from '../../ui/form/use-next-field';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { readKnownDeviceToken } from './known-device';
import { PasswordField } from './PasswordField';
import { useSessionActions } from './session';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const api = useApi();
  const { secureStorage } = usePorts();
  const { startSession } = useSessionActions();
  const [passwordRef, focusPasswordProps] = useNextField();
  const form = useForm({
    schema: credentialsSchema,
    initialValues: { email: '', password: '' },
    async onSubmit(credentials) {
      const body = { ...credentials, knownDeviceToken: await readKnownDeviceToken(secureStorage) };
      startSession(await api.request(accountEndpoints.signIn, { body }));
    },
  });

  return (
    <Screen submitCount={form.submitCount} footer={<SubmitButton label="Sign In" form={form} />}>
      <FormIntro title="Welcome back" message="Your saved places and chats are waiting." />
      <Column gap="lg">
        <EmailField {...form.getTextProps('email')} {...focusPasswordProps} />
        <PasswordField
          ref={passwordRef}
          label="Password"
          {...form.getTextProps('password')}
          onSubmitEditing={form.submit}
        />
        <Button
          label="Forgot password?"
          variant="plain"
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        />
      </Column>
    </Screen>
  );
}
