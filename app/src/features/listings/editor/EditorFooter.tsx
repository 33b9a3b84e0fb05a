import { isRoomRequest } from '@quadlet/core/listings/content';
import { Keyboard, StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import type { EditorValues } from './editor-values';
import type { EditorForm, SubmitIntent } from './use-editor-form';

/** The form is several screens long, so the errors that are scrolled away are named here. */
function listInvalidFields(form: EditorForm): string[] {
  const labels: [keyof EditorValues, string][] = [
    ['photoIds', 'photos'],
    ['title', 'title'],
    ['description', 'description'],
    ['priceMonthly', isRoomRequest(form.values) ? 'budget' : 'price'],
    ['availableFrom', 'start date'],
    ['availableTo', 'end date'],
    ['addressText', 'location'],
    ['utilitiesMonthly', 'utilities'],
    ['deposit', 'deposit'],
    ['onBehalfName', "owner's name"],
  ];
  return labels.filter(([name]) => form.getError(name) !== undefined).map(([, label]) => label);
}

export function EditorFooter({ form, isDraft }: { form: EditorForm; isDraft: boolean }) {
  const isOnline = useIsOnline();
  const invalidFields = form.submitCount > 0 ? listInvalidFields(form) : [];

  const getButtonProps = (intent: SubmitIntent) => ({
    style: styles.button,
    isDisabled: !isOnline || form.isSubmitting,
    isLoading: form.submittingIntent === intent,
    onPress: () => {
      Keyboard.dismiss();
      form.submit(intent);
    },
  });

  return (
    <>
      <Banner tone="danger" message={form.formError} />
      {invalidFields.length > 0 && (
        <Text variant="small" color="danger">
          Needs attention: {invalidFields.join(', ')}
        </Text>
      )}
      {!isOnline && (
        <Text variant="small" color="textMuted">
          Your changes are kept on this phone.
        </Text>
      )}
      <Row gap="md">
        {isDraft ? (
          <>
            <Button label="Save Draft" variant="secondary" {...getButtonProps('save')} />
            <Button label="Publish" {...getButtonProps('publish')} />
          </>
        ) : (
          <Button label="Save changes" {...getButtonProps('save')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
