import {
  campusReportReasons,
  campusReportReasonLabels,
  campusReportSchema,
  type CampusReportReason,
} from '@quadlet/core/campuses/campus-report';
import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { useApi } from '../../services';
import { SingleChoice } from '../../ui/form/ChipGroup';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { useShowToast } from '../../ui/ToastProvider';

interface CampusReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const initialValues: { reason: CampusReportReason | null; note: string } = {
  reason: null,
  note: '',
};

/** Stays mounted while closed, so that dismissing the sheet keeps what was typed. */
export function CampusReportSheet({ isOpen, onClose }: CampusReportSheetProps) {
  const api = useApi();
  const showToast = useShowToast();
  const form = useForm({
    schema: campusReportSchema,
    initialValues,
    async onSubmit(body) {
      await api.request(campusEndpoints.reportCampus, { body });
      onClose();
      showToast("Thanks. We'll look into it");
    },
  });
  if (!isOpen) return null;

  const footer = <SubmitButton form={form} label="Send report" />;

  return (
    <Sheet
      title="Report a mistake"
      onClose={onClose}
      footer={footer}
      submitCount={form.submitCount}
    >
      <SingleChoice
        label="What's wrong?"
        options={campusReportReasons}
        getLabel={(reason) => campusReportReasonLabels[reason]}
        value={form.values.reason}
        error={form.getError('reason')}
        onChange={(reason) => form.setValue('reason', reason)}
      />
      <TextField label="What should it be?" multiline {...form.getTextProps('note')} />
    </Sheet>
  );
}
