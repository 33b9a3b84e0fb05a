import { screenText } from '@quadlet/core/safety/screen-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { Banner } from '../../ui/Banner';

/** Goes under a received message. Renders nothing unless `text` reads like a scam. */
export const ScamWarning = memo(function ScamWarning({ text }: { text: string }) {
  const finding = screenText(text, 'message').find(({ flag }) => flag === 'scam');
  if (!finding) return null;
  return <Banner tone="warning" icon={ShieldAlert} message={`Possible scam. ${finding.reason}`} />;
});
