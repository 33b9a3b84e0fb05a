import { useQuery } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ScreenProps } from '../../navigation/routes';
import { useApi } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ClosingMessageForm } from './ClosingMessageForm';
import { createWaitingEnquiriesQuery } from './queries';

export function ClosingMessageScreen({ route, navigation }: ScreenProps<'ClosingMessage'>) {
  const { listingId } = route.params;
  const query = useQuery(createWaitingEnquiriesQuery(useApi(), listingId));
  const goBack = () => navigation.goBack();

  if (query.data && query.data.items.length > 0) {
    const { listingType, items } = query.data;
    return <ClosingMessageForm listingId={listingId} listingType={listingType} enquiries={items} />;
  }
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={CheckCheck}
            title="No one is waiting"
            message="Everyone who wrote about this listing has heard from you."
            action={{ label: 'Done', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
