import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { hasEnded } from '@quadlet/core/listings/status';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Banner } from '../../ui/Banner';
import { useToday } from '../accounts/session';

interface ListingStatusBannerProps {
  listing: Pick<OwnListing, 'status' | 'hiddenReason' | 'availableTo'>;
}

/** Tells the owner why other students cannot see a listing that was published. */
export function ListingStatusBanner({ listing }: ListingStatusBannerProps) {
  const today = useToday();
  if (listing.hiddenReason !== null) {
    const message = `A moderator hid this listing: ${listing.hiddenReason}`;
    return <Banner tone="danger" icon={EyeOff} message={message} />;
  }
  if (listing.status === 'rented') {
    return <Banner icon={EyeOff} message="This listing is closed. Only you can see it." />;
  }
  if (listing.status !== 'paused') return null;
  const message = hasEnded(listing.availableTo, today)
    ? 'This listing is paused because its end date has passed. Choose a later one to show it again.'
    : 'This listing is paused. Only you can see it.';
  return <Banner tone="warning" icon={EyeOff} message={message} />;
}
