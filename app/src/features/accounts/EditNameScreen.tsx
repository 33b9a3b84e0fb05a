import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { nameInputSchema } from '@quadlet/core/accounts/inputs';
import { useQueryClient } from '@tanstack/react-query';
import type { ScreenProps } from '../../navigation/routes';
import { useApi } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { DisplayNameField } from './DisplayNameField';
import { useProfile, useSessionActions } from './session';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>) {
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
      navigation.goBack();
    },
  });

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
