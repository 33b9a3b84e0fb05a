import type { AppLink } from '@quadlet/core/links';
import type { NavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './routes';

/** Opens `link` for a student who is verified and has a campus. */
export function openLink(navigation: NavigationContainerRef<StackParams>, { screen, id }: AppLink) {
  switch (screen) {
    case 'listing':
      navigation.navigate('ListingDetail', { listingId: id }, { pop: true });
      break;
    case 'conversation':
      navigation.navigate('Conversation', { conversationId: id }, { pop: true });
      break;
    case 'confirm-listing':
      navigation.navigate('ConfirmListing', { listingId: id });
      break;
    case 'saved-search':
      navigation.navigate(
        'Tabs',
        { screen: 'Browse', params: { savedSearchId: id } },
        { pop: true },
      );
      break;
    case 'verify':
      // Verify Email consumes this link. The student here is verified already.
      break;
  }
}
