import type { ListingDetail } from '@quadlet/core/listings/detail';
import { Divider } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { useProfile } from '../../accounts/session';
import { AmenitySection } from './AmenitySection';
import { AreaSection } from './AreaSection';
import { CostSection } from './CostSection';
import { PosterSection } from './PosterSection';
import { SafetyActions } from './SafetyActions';

export function DetailSections({ listing }: { listing: ListingDetail }) {
  const isOwner = useProfile().uid === listing.ownerId;
  return (
    <>
      {listing.description !== '' && (
        <>
          <Divider />
          <Text selectable>{listing.description}</Text>
        </>
      )}
      {!listing.needsRoom && (
        <>
          <Divider />
          <CostSection listing={listing} />
        </>
      )}
      {listing.amenities.length > 0 && (
        <>
          <Divider />
          <AmenitySection amenities={listing.amenities} />
        </>
      )}
      <Divider />
      <PosterSection listing={listing} />
      <Divider />
      <AreaSection listing={listing} />
      {!isOwner && <SafetyActions listing={listing} />}
    </>
  );
}
