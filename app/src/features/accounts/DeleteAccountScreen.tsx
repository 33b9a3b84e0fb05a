import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { DELETED_USER_NAME, passwordInputSchema } from '@quadlet/core/accounts/inputs';
import HeartOff from 'lucide-react-native/icons/heart-off';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useApi } from '../../services';
import { Card } from '../../ui/Card';
import { useDialogs } from '../../ui/DialogProvider';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/ToastProvider';
import { FormIntro } from './FormIntro';
import { IconList } from './IconList';
import { PasswordField } from './PasswordField';
import { useEraseLocalAccount } from './use-erase-local-account';

const consequences = [
  { icon: House, text: 'Your listings and photos are deleted.' },
  { icon: HeartOff, text: 'So are your saved places, searches and roommate profile.' },
  { icon: MessageCircle, text: `Messages you sent stay, labelled “${DELETED_USER_NAME}”.` },
];

export function DeleteAccountScreen() {
  const api = useApi();
  const showToast = useShowToast();
  const { askToConfirm } = useDialogs();
  const eraseLocalAccount = useEraseLocalAccount();
  const form = useForm({
    schema: passwordInputSchema,
    initialValues: { password: '' },
    async onSubmit(body) {
      const isConfirmed = await askToConfirm({
        title: 'Delete your account for good?',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.request(accountEndpoints.deleteAccount, { body });
      await eraseLocalAccount();
      showToast('Your account was deleted');
    },
  });

  return (
    <Screen
      submitCount={form.submitCount}
      footer={<SubmitButton label="Delete my account" variant="danger" form={form} />}
    >
      <FormIntro
        title="This can't be undone"
        message="To keep a copy, choose “Download my data” in Profile first."
      />
      <Card>
        <IconList items={consequences} color="textMuted" />
      </Card>
      <PasswordField
        label="Password"
        hint="So we know it's you"
        {...form.getTextProps('password')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
