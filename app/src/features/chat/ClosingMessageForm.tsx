import { chatEndpoints, closingMessageSchema, type Enquiry } from '@quadlet/core/chat/endpoints';
import type { ListingType } from '@quadlet/core/listings/attributes';
import { formatCount } from '@quadlet/core/text';
import { useNavigation } from '@react-navigation/native';
import { useApi, useIsOnline } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { SwitchRow } from '../../ui/form/SwitchRow';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/ToastProvider';

interface ClosingMessageFormProps {
  listingId: string;
  listingType: ListingType;
  enquiries: Enquiry[];
}

function suggestClosingText(listingType: ListingType): string {
  const outcome = listingType === 'roommate' ? "I've found a roommate" : 'The place is now taken';
  return `Thanks for your interest! ${outcome}. Good luck with your search.`;
}

const formatPeopleCount = (count: number) => formatCount(count, 'person', 'people');

export function ClosingMessageForm({ listingId, listingType, enquiries }: ClosingMessageFormProps) {
  const navigation = useNavigation();
  const api = useApi();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const suggestedText = suggestClosingText(listingType);
  const form = useForm({
    schema: closingMessageSchema,
    initialValues: {
      text: suggestedText,
      conversationIds: enquiries.map((enquiry) => enquiry.conversationId),
    },
    async onSubmit(body) {
      await api.request(chatEndpoints.sendClosingMessage, { params: { id: listingId }, body });
      showToast(`Sent to ${formatPeopleCount(body.conversationIds.length)}`);
      leaveScreen();
    },
  });
  const { text, conversationIds } = form.values;
  const leaveScreen = useDiscardGuard(text !== suggestedText);

  function setIsRecipient(conversationId: string, isRecipient: boolean) {
    const otherIds = conversationIds.filter((id) => id !== conversationId);
    form.setValue('conversationIds', isRecipient ? [...otherIds, conversationId] : otherIds);
  }

  const footer = (
    <>
      <SubmitButton
        label={`Send to ${formatPeopleCount(conversationIds.length)}`}
        isDisabled={!isOnline}
        form={form}
      />
      <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen footer={footer} submitCount={form.submitCount}>
      <Text color="textMuted">
        Each person gets this in their own chat. Switch off anyone you've already agreed with.
      </Text>
      <TextField label="Closing message" multiline {...form.getTextProps('text')} />
      <Field label="Still waiting" error={form.getError('conversationIds')}>
        <Card>
          {enquiries.map(({ conversationId, displayName }) => (
            <SwitchRow
              key={conversationId}
              label={displayName}
              value={conversationIds.includes(conversationId)}
              onChange={(isRecipient) => setIsRecipient(conversationId, isRecipient)}
            />
          ))}
        </Card>
      </Field>
    </Screen>
  );
}
