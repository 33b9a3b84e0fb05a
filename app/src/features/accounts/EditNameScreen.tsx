import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { nameInputSchema } from '@quadlet/core/accounts/inputs';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { DisplayNameField } from './DisplayNameField';
import { useProfile, useSessionActions } from './session';

export function EditNameScreen() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { displayName } = useProfile();
  const { updateProfile } = useSessionActions();
  const form = useForm({
    schema: nameInputSchema,
    initialValues: { displayName },
    async onSubmit(body) {
      updateProfile(await api.request(accountEndpoints.changeName, { body }));
      void queryClient.invalidateQueries();
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(form.values.displayName !== displayName);

  return (
    <Screen footer={<SubmitButton label="Save" form={form} />}>
      <DisplayNameField
        autoFocus
        {...form.getTextProps('displayName')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
