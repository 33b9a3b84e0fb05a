import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { changePasswordSchema } from '@quadlet/core/accounts/inputs';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, usePorts } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { useNextField } from '../../ui/form/use-next-field';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/ToastProvider';
import { saveKnownDeviceToken } from './known-device';
import { PasswordField } from './PasswordField';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const api = useApi();
  const { secureStorage } = usePorts();
  const showToast = useShowToast();
  const [newPasswordRef, focusNewPasswordProps] = useNextField();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { password: '', newPassword: '' },
    async onSubmit(body) {
      const { knownDeviceToken } = await api.request(accountEndpoints.changePassword, { body });
      void saveKnownDeviceToken(secureStorage, knownDeviceToken);
      showToast('Password changed');
      navigation.goBack();
    },
  });

  return (
    <Screen submitCount={form.submitCount} footer={<SubmitButton label="Save" form={form} />}>
      <Text color="textMuted">You stay signed in here. Your other devices are signed out.</Text>
      <Column gap="lg">
        <PasswordField
          label="Current password"
          {...form.getTextProps('password')}
          {...focusNewPasswordProps}
        />
        <PasswordField
          ref={newPasswordRef}
          label="New password"
          isNew
          {...form.getTextProps('newPassword')}
          onSubmitEditing={form.submit}
        />
      </Column>
    </Screen>
  );
}
