import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { emailInputSchema } from '@quadlet/core/accounts/inputs';
import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useApi } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { useShowError } from '../../ui/ToastProvider';
import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { ResetCodeStep } from './ResetCodeStep';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const api = useApi();
  const showError = useShowError();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    schema: emailInputSchema,
    initialValues: { email: route.params.email },
    async onSubmit(body) {
      try {
        await api.request(accountEndpoints.requestResetCode, { body });
      } catch (error) {
        // At the mail limit the mailbox already has a valid code, so the next step still works.
        if (!isProblem(error, commonErrors.rateLimited)) throw error;
        showError(error);
      }
      setRecipient(body.email);
    },
  });

  if (recipient)
    return <ResetCodeStep email={recipient} onChangeEmail={() => setRecipient(null)} />;
  return (
    <Screen footer={<SubmitButton label="Send code" form={form} />}>
      <FormIntro title="Forgot your password?" message="We'll email you a code to set a new one." />
      <EmailField
        enterKeyHint="send"
        {...form.getTextProps('email')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
