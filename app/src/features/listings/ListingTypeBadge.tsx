import { listingTypeLabels, type ListingType } from '@quadlet/core/listings/attributes';
import { Badge } from '../../ui/Badge';

interface ListingTypeBadgeProps {
  listing: { type: ListingType; needsRoom?: boolean };
}

export function ListingTypeBadge({ listing: { type, needsRoom } }: ListingTypeBadgeProps) {
  return <Badge tone={type} label={needsRoom ? 'Needs a room' : listingTypeLabels[type]} />;
}
