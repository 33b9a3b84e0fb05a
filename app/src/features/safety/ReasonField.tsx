import { reportReasonLabels, reportReasons, type ReportReason } from '@quadlet/core/safety/report';
import { Field } from '../../ui/form/Field';
import { RadioList } from '../../ui/form/RadioList';

const reasonHints: Record<ReportReason, string> = {
  scam: 'Fake, or asks for money or a code up front',
  wrong_info: 'Misleading or out of date',
  offensive: 'Hate, harassment or discrimination',
  other: 'Tell us in the note',
};

const options = reportReasons.map((value) => ({
  value,
  label: reportReasonLabels[value],
  detail: reasonHints[value],
}));

interface ReasonFieldProps {
  value: ReportReason | null;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({ value, error, onChange }: ReasonFieldProps) {
  return (
    <Field error={error}>
      <RadioList label="Reason" options={options} value={value} onChange={onChange} />
    </Field>
  );
}
