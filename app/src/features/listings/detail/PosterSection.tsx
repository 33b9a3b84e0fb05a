import { formatDate, getDateInTimeZone } from '@quadlet/core/dates';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import dayjs from 'dayjs';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import { Avatar } from '../../../ui/Avatar';
import { Column, Row } from '../../../ui/Layout';
import { RowText } from '../../../ui/RowText';
import { useCampus, useToday } from '../../accounts/session';
import { RoommateFitCard } from '../../roommates/RoommateFitCard';
import { FactRow } from './FactRow';

function describeBadge({ poster, onBehalfName, needsRoom }: ListingDetail, campusName: string) {
  const proof = `${poster.displayName} proved access to an email address at ${campusName}.`;
  if (needsRoom) return proof;
  return `${proof} That says nothing about ${onBehalfName ? `${onBehalfName} or ` : ''}the home.`;
}

export function PosterSection({ listing }: { listing: ListingDetail }) {
  const campus = useCampus();
  const today = useToday();
  const { poster, onBehalfName, landlordAgreed } = listing;
  const confirmedDate = getDateInTimeZone(new Date(listing.confirmedAt), campus.timeZone);
  return (
    <Column gap="lg">
      <Row gap="md">
        <Avatar name={poster.displayName} />
        <RowText isStrong detail={`Joined ${dayjs(poster.joinedAt).format('MMMM YYYY')}`}>
          Posted by {poster.displayName}
          {onBehalfName !== null && ` on behalf of ${onBehalfName}`}
        </RowText>
      </Row>
      <FactRow
        icon={BadgeCheck}
        text="Verified student"
        detail={describeBadge(listing, campus.name)}
      />
      {listing.type === 'sublet' && landlordAgreed === null && (
        <FactRow
          icon={Handshake}
          text="Landlord's agreement not stated"
          detail="Most leases require it, so ask."
        />
      )}
      {landlordAgreed !== null && (
        <FactRow
          icon={Handshake}
          text={
            landlordAgreed
              ? 'The landlord has agreed to the sublet'
              : "The landlord hasn't agreed yet"
          }
          detail="This is the poster's word. Ask for it in writing."
        />
      )}
      <FactRow
        icon={Clock}
        text={`Last confirmed ${confirmedDate >= today ? 'today' : formatDate(confirmedDate, today)}`}
      />
      {listing.type === 'roommate' && <RoommateFitCard userId={poster.id} />}
    </Column>
  );
}
