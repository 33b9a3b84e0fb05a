import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { RESET_CODE_LENGTH, resetPasswordSchema } from '@quadlet/core/accounts/inputs';
import { useApi } from '../../services';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useNextField } from '../../ui/form/use-next-field';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';
import { ResendButton } from './ResendButton';
import { useSessionActions } from './session';

interface ResetCodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetCodeStep({ email, onChangeEmail }: ResetCodeStepProps) {
  const api = useApi();
  const { startSession } = useSessionActions();
  const [passwordRef, focusPasswordProps] = useNextField();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: { email, code: '', newPassword: '' },
    onSubmit: async (body) =>
      startSession(await api.request(accountEndpoints.resetPassword, { body })),
  });

  return (
    <Screen
      submitCount={form.submitCount}
      footer={<SubmitButton label="Reset password" form={form} />}
    >
      <FormIntro title="Check your inbox" message={`We sent an email to ${email}.`} />
      <Column gap="lg">
        <TextField
          label="Code"
          hint={`${RESET_CODE_LENGTH} digits, from the newest email`}
          inputMode="numeric"
          autoComplete="one-time-code"
          {...form.getTextProps('code')}
          {...focusPasswordProps}
        />
        <PasswordField
          ref={passwordRef}
          label="New password"
          isNew
          {...form.getTextProps('newPassword')}
          onSubmitEditing={form.submit}
        />
      </Column>
      <Column gap="xs">
        <ResendButton
          resendMail={() => api.request(accountEndpoints.requestResetCode, { body: { email } })}
        />
        <Button label="Change email" variant="plain" onPress={onChangeEmail} />
      </Column>
    </Screen>
  );
}
