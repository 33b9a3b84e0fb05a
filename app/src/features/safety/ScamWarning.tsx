import { screenText } from '@quadlet/core/safety/screen-text';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { Banner } from '../../ui/Banner';

interface ScamWarningProps {
  message: { id: string; text: string };
}

/** Goes under a received message. Renders nothing unless its text reads like a scam. */
export const ScamWarning = memo(function ScamWarning({ message }: ScamWarningProps) {
  const navigation = useNavigation();
  const finding = screenText(message.text, 'message').find(({ flag }) => flag === 'scam');
  if (!finding) return null;
  const openReport = () =>
    navigation.navigate('Report', { targetKind: 'message', targetId: message.id });
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      message={`Possible scam. ${finding.reason}`}
      action={{ label: 'Report', onPress: openReport }}
    />
  );
});
