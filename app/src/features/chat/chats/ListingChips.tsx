import { Chip } from '../../../ui/Chip';
import { ChipScroller } from '../../../ui/ChipScroller';
import { useEnquiredListings } from '../queries';

interface ListingChipsProps {
  value: string | undefined;
  onChange: (listingId: string | undefined) => void;
}

/** Narrows Chats to one of my listings. */
export function ListingChips({ value, onChange }: ListingChipsProps) {
  const listings = useEnquiredListings().data?.items ?? [];
  if (listings.length === 0 && value === undefined) return null;
  return (
    <ChipScroller role="radiogroup" aria-label="Listing">
      {[{ id: undefined, title: 'All' }, ...listings].map(({ id, title }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={title}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipScroller>
  );
}
