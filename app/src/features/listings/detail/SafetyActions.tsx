import type { ListingDetail } from '@quadlet/core/listings/detail';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useBlockUser } from '../../safety/use-block-user';

export function SafetyActions({ listing: { id, poster } }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  return (
    <CardList>
      <ListRow
        label="Report this listing"
        icon={Flag}
        onPress={() => navigation.navigate('Report', { targetKind: 'listing', targetId: id })}
      />
      <ListRow
        label={`Block ${poster.displayName}`}
        icon={Ban}
        accessory={null}
        onPress={() => blockUser(poster, () => navigation.goBack())}
      />
    </CardList>
  );
}
