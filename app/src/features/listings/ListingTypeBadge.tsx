import type { ListingType } from '@quadlet/core/listings/attributes';
import { formatListingType } from '@quadlet/core/listings/format';
import { Badge } from '../../ui/Badge';

interface ListingTypeBadgeProps {
  listing: { type: ListingType; needsRoom?: boolean };
}

export function ListingTypeBadge({ listing }: ListingTypeBadgeProps) {
  return <Badge tone={listing.type} label={formatListingType(listing)} />;
}
