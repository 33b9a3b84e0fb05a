import { spaceKindLabels } from '@quadlet/core/listings/attributes';
import type { ListingCard } from '@quadlet/core/listings/card';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useIsOnline } from '../../../services';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useProfile } from '../../accounts/session';
import { useOpenConversation } from '../../chat/use-open-conversation';
import { useListingActions } from '../use-listing-actions';

function MessageButton({ listingId }: { listingId: string }) {
  const isOnline = useIsOnline();
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <Button
      label="Message"
      icon={MessageCircle}
      isDisabled={!isOnline}
      isLoading={isOpening}
      onPress={() => openConversation(listingId)}
    />
  );
}

function PostAgainButton({ listing }: { listing: ListingDetail }) {
  const { postAgain } = useListingActions(listing);
  return postAgain && <Button {...postAgain} />;
}

function OwnerButton({ listing }: { listing: ListingCard | ListingDetail }) {
  const navigation = useNavigation();
  if ('status' in listing && listing.status === 'rented')
    return <PostAgainButton listing={listing} />;
  return (
    <Button
      label="Edit"
      icon={Pencil}
      onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
    />
  );
}

export function DetailFooter({ listing }: { listing: ListingCard | ListingDetail }) {
  const isOwner = useProfile().uid === listing.ownerId;
  return (
    <Row isSpread isWrapping>
      <Column gap="none">
        <Text variant="title">{formatMonthlyPrice(listing.priceMonthly)}</Text>
        <Text variant="small" color="textMuted">
          {listing.needsRoom ? 'Budget' : spaceKindLabels[listing.space]}
        </Text>
      </Column>
      {isOwner ? <OwnerButton listing={listing} /> : <MessageButton listingId={listing.id} />}
    </Row>
  );
}
