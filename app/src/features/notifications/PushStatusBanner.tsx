import BellOff from 'lucide-react-native/icons/bell-off';
import { usePorts } from '../../services';
import { Banner } from '../../ui/Banner';
import { usePushStatus } from './use-push-status';
import { useRequestPushPermission } from './use-request-push-permission';

/** Says why this device shows no push, and offers the way to change that. */
export function PushStatusBanner() {
  const { permissions } = usePorts();
  const pushStatus = usePushStatus();
  const requestPushPermission = useRequestPushPermission();
  if (pushStatus === undefined || pushStatus.state === 'ready') return null;

  const contentByState = {
    undetermined: {
      message: "Notifications aren't on for this phone yet.",
      action: { label: 'Turn on', onPress: requestPushPermission },
    },
    denied: {
      message: "Notifications are off in this phone's settings.",
      action: { label: 'Settings', onPress: () => void permissions.openSettings() },
    },
    unsupported: { message: "Notifications aren't available on this phone." },
  };
  return <Banner tone="warning" icon={BellOff} {...contentByState[pushStatus.state]} />;
}
