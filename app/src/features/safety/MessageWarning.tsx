import { screenText } from '@quadlet/core/safety/screen-text';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { Banner } from '../../ui/Banner';

interface MessageWarningProps {
  message: { id: string; text: string };
}

function getWarning(text: string): string | null {
  const findings = screenText(text, 'message');
  const scamFinding = findings.find(({ flag }) => flag === 'scam');
  if (scamFinding) return `Possible scam. ${scamFinding.reason}`;
  return findings.some(({ flag }) => flag === 'offensive') ? 'This may break our rules.' : null;
}

/** Goes under a received message. Renders nothing unless its text reads like a scam or abuse. */
export const MessageWarning = memo(function MessageWarning({ message }: MessageWarningProps) {
  const navigation = useNavigation();
  const warning = getWarning(message.text);
  if (warning === null) return null;
  const openReport = () =>
    navigation.navigate('Report', { targetKind: 'message', targetId: message.id });
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      message={warning}
      action={{ label: 'Report', onPress: openReport }}
    />
  );
});
