import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { signUpSchema } from '@quadlet/core/accounts/inputs';
import { useApi } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { useNextField } from '../../ui/form/use-next-field';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LegalLinks } from '../safety/LegalLinks';
import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';
import { useSessionActions } from './session';

export function SignUpScreen() {
  const api = useApi();
  const { startSession } = useSessionActions();
  const [passwordRef, focusPasswordProps] = useNextField();
  const [nameRef, focusNameProps] = useNextField();
  const form = useForm({
    schema: signUpSchema,
    initialValues: { email: '', password: '', displayName: '' },
    onSubmit: async (body) => startSession(await api.request(accountEndpoints.signUp, { body })),
  });

  return (
    <Screen submitCount={form.submitCount} footer={<SubmitButton label="Sign Up" form={form} />}>
      <FormIntro
        title="Join your campus"
        message="Your .edu email proves you're a student. Other students never see it."
      />
      <Column gap="lg">
        <EmailField {...form.getTextProps('email')} {...focusPasswordProps} />
        <PasswordField
          ref={passwordRef}
          label="Password"
          isNew
          {...form.getTextProps('password')}
          {...focusNameProps}
        />
        <DisplayNameField
          ref={nameRef}
          {...form.getTextProps('displayName')}
          onSubmitEditing={form.submit}
        />
      </Column>
      <Column gap="none">
        <Text variant="small" color="textMuted" isCentered>
          By signing up, you agree to our
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
