import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { ListRow } from '../../ui/ListRow';
import { useNotificationSettings } from './queries';
import { usePushStatus } from './use-push-status';

export function NotificationSettingsRow() {
  const navigation = useNavigation();
  const pushStatus = usePushStatus();
  const settings = useNotificationSettings().data;
  const isOffOnDevice = pushStatus !== undefined && pushStatus.state !== 'ready';
  const isOff = isOffOnDevice || settings?.pushEnabled === false;

  return (
    <ListRow
      label="Notification settings"
      icon={isOff ? BellOff : Bell}
      detail={isOff ? 'Notifications off' : undefined}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
