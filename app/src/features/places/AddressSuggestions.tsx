import { splitDisplayName } from '@quadlet/core/places/address-text';
import type { GeocodeResult } from '@quadlet/core/places/geocode';
import type { UseQueryResult } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../services';
import { Banner } from '../../ui/Banner';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

const precisionIcons = { address: House, street: Signpost, place: MapPin };

interface AddressSuggestionsProps {
  query: UseQueryResult<GeocodeResult[]>;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressSuggestions({ query, onSelect }: AddressSuggestionsProps) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner icon={WifiOff} message="Search needs a connection. You can still set the pin." />
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="warning"
        message="Search isn't available right now. You can still set the pin."
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  if (!query.data?.length) {
    const noMatchMessage = 'No match. Add a town or ZIP code, or set the pin yourself.';
    return <Banner message={query.isFetching ? 'Searching…' : noMatchMessage} />;
  }
  return (
    <CardList>
      {query.data.map((result) => {
        const { name, locality } = splitDisplayName(result.display_name);
        return (
          <ListRow
            key={result.display_name}
            icon={precisionIcons[result.precision]}
            label={name}
            detail={locality || undefined}
            accessory={null}
            onPress={() => onSelect(result)}
          />
        );
      })}
    </CardList>
  );
}
