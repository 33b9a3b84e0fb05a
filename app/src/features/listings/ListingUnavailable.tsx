import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { EmptyState } from '../../ui/EmptyState';

export function ListingUnavailable() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={House}
      title="No longer available"
      message="This listing was rented, paused or taken down."
      action={{
        label: 'Browse listings',
        onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true }),
      }}
    />
  );
}
