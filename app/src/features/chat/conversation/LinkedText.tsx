import { APP_NAME } from '@quadlet/core/links';
import type { ColorName } from '@quadlet/core/palette';
import { StyleSheet } from 'react-native';
import { usePorts } from '../../../services';
import { useDialogs } from '../../../ui/DialogProvider';
import { Text } from '../../../ui/Text';
import { useShowError } from '../../../ui/ToastProvider';
import { splitLinks, type Link } from './split-links';

interface LinkedTextProps {
  text: string;
  color: ColorName;
  accessibilityHint: string;
}

/** Selectable text whose links open only after the student has seen where they lead. */
export function LinkedText({ text, color, accessibilityHint }: LinkedTextProps) {
  const { links } = usePorts();
  const { askToConfirm } = useDialogs();
  const showError = useShowError();

  async function confirmAndOpenLink({ url, host }: Link) {
    const isConfirmed = await askToConfirm({
      title: `Open ${host}?`,
      message: `${url}\n\nThis leaves ${APP_NAME}. Never enter your campus password or pay through a link from a chat.`,
      confirmLabel: 'Open link',
    });
    if (isConfirmed) await links.openExternalUrl(url);
  }

  return (
    <Text color={color} selectable accessibilityHint={accessibilityHint}>
      {splitLinks(text).map(({ text: segmentText, link }, index) =>
        link ? (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => void confirmAndOpenLink(link).catch(showError)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
