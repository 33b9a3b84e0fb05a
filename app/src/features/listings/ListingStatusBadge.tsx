import type { OwnListing } from '@quadlet/core/listings/own-listing';
import type { ListingStatus } from '@quadlet/core/listings/status';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

const badgeByStatus: Record<ListingStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'accent' },
  paused: { label: 'Paused', tone: 'warning' },
  rented: { label: 'Rented', tone: 'neutral' },
  removed: { label: 'Deleted', tone: 'neutral' },
};

interface ListingStatusBadgeProps {
  listing: Pick<OwnListing, 'type' | 'status' | 'hiddenReason'>;
}

export function ListingStatusBadge({
  listing: { type, status, hiddenReason },
}: ListingStatusBadgeProps) {
  if (hiddenReason !== null) return <Badge label="Hidden" tone="danger" />;
  if (status === 'rented' && type === 'roommate') return <Badge label="Roommate found" />;
  return <Badge {...badgeByStatus[status]} />;
}
