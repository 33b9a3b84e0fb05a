import type { ListingFilter } from '@quadlet/core/search/filter';
import { hashKey } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { useShowToast } from '../../../ui/ToastProvider';
import { Touchable } from '../../../ui/Touchable';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { useSavedSearches, useSaveSearch } from './queries';

export function SaveSearchButton({ filter }: { filter: ListingFilter }) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const requestPushPermission = useRequestPushPermission();
  const { data } = useSavedSearches();
  const saveSearch = useSaveSearch();
  const isSaved = data?.items.some((search) => hashKey([search.filter]) === hashKey([filter]));

  function handleSaved() {
    showToast("We'll alert you when a match is posted");
    requestPushPermission();
  }

  const color = isSaved ? 'textMuted' : 'accent';
  const label = (
    <Row style={styles.label}>
      <Icon icon={isSaved ? BellRing : Bell} color={color} size={sizes.iconSmall} />
      <Text variant="small" color={color} isStrong>
        {isSaved ? 'Search saved' : 'Save this search'}
      </Text>
    </Row>
  );
  if (isSaved) return label;
  return (
    <Touchable
      disabled={!isOnline || saveSearch.isPending}
      onPress={() => saveSearch.mutate(filter, { onSuccess: handleSaved })}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { minHeight: sizes.touchTarget } });
