import type { ListingFilter } from '@quadlet/core/search/filter';
import { hashKey } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { useSavedSearches, useSaveSearch } from './queries';

export function SaveSearchButton({ filter }: { filter: ListingFilter }) {
  const isOnline = useIsOnline();
  const requestPushPermission = useRequestPushPermission();
  const { data } = useSavedSearches();
  const saveSearch = useSaveSearch();
  const isSaved = data?.items.some((search) => hashKey([search.filter]) === hashKey([filter]));

  if (isSaved) {
    return (
      <Row role="status" style={styles.confirmation}>
        <Icon icon={BellRing} color="textMuted" size={sizes.iconSmall} />
        <Text variant="small" color="textMuted">
          Search saved. We'll alert you to new matches.
        </Text>
      </Row>
    );
  }
  return (
    <Button
      label="Save this search"
      variant="plain"
      icon={Bell}
      isDisabled={!isOnline}
      isLoading={saveSearch.isPending}
      onPress={() => saveSearch.mutate(filter, { onSuccess: requestPushPermission })}
    />
  );
}

const styles = StyleSheet.create({
  confirmation: { minHeight: sizes.control, justifyContent: 'center' },
});
