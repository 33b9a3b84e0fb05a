import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { emailInputSchema } from '@quadlet/core/accounts/inputs';
import { useApi } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { EmailField } from './EmailField';
import { useProfile, useSessionActions } from './session';

export function CorrectEmailSheet({ onClose }: { onClose: () => void }) {
  const api = useApi();
  const { email } = useProfile();
  const { updateProfile } = useSessionActions();
  const form = useForm({
    schema: emailInputSchema,
    initialValues: { email },
    async onSubmit(body) {
      updateProfile(await api.request(accountEndpoints.correctEmail, { body }));
      onClose();
    },
  });

  return (
    <Sheet
      title="Change email"
      onClose={onClose}
      footer={<SubmitButton label="Send a new link" form={form} />}
    >
      <EmailField
        autoFocus
        enterKeyHint="send"
        {...form.getTextProps('email')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
