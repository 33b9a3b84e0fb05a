import {
  reportInputSchema,
  type ReportReason,
  type ReportTargetKind,
} from '@quadlet/core/safety/report';
import type { ScreenProps } from '../../navigation/routes';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useForm } from '../../ui/form/use-form';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useCreateReport } from './queries';
import { ReasonField } from './ReasonField';
import { ReportConfirmation } from './ReportConfirmation';

const textsByTargetKind: Record<ReportTargetKind, { question: string; disclosure: string }> = {
  listing: {
    question: "What's wrong with this listing?",
    disclosure: 'Moderators get a copy of the listing as it is now.',
  },
  user: {
    question: 'Why are you reporting this person?',
    disclosure: 'Moderators get their name and bio, but none of your messages.',
  },
  message: {
    question: "What's wrong with this message?",
    disclosure: 'Moderators get this message, and nothing else from your chat.',
  },
};

const emptyValues: { reason: ReportReason | null; note: string } = { reason: null, note: '' };

export function ReportScreen({ route: { params: target } }: ScreenProps<'Report'>) {
  const { data: createdReport, mutateAsync: createReport } = useCreateReport();
  const form = useForm({
    schema: reportInputSchema,
    initialValues: { ...emptyValues, ...target },
    onSubmit: (report) => createReport(report),
  });
  const leaveScreen = useDiscardGuard(!createdReport && form.values.note !== '');

  if (createdReport)
    return <ReportConfirmation blockableUser={createdReport.blockableUser} onDone={leaveScreen} />;

  const { question, disclosure } = textsByTargetKind[target.targetKind];
  return (
    <Screen
      submitCount={form.submitCount}
      footer={<SubmitButton label="Send report" form={form} />}
    >
      <Column gap="xs">
        <Heading>{question}</Heading>
        <Text color="textMuted">{disclosure} We never reveal who sent a report.</Text>
      </Column>
      <ReasonField
        value={form.values.reason}
        error={form.getError('reason')}
        onChange={(reason) => form.setValue('reason', reason)}
      />
      <TextField
        label="Note (optional)"
        placeholder="What happened?"
        multiline
        {...form.getTextProps('note')}
      />
    </Screen>
  );
}
