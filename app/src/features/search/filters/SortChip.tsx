import {
  listApplicableSorts,
  listingSortLabels,
  type ListingSort,
} from '@quadlet/core/search/sort';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { Chip } from '../../../ui/Chip';
import { useDialogs } from '../../../ui/DialogProvider';
import { Icon } from '../../../ui/Icon';
import type { ListRowProps } from '../../../ui/ListRow';
import { useOwnRoommateProfile } from '../../roommates/queries';
import { useSearchState } from '../search-state';

export function SortChip() {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { filter, sort, setSort } = useSearchState();
  const sorts = listApplicableSorts(filter);
  const { data } = useOwnRoommateProfile({ isEnabled: sorts.includes('roommateFit') });

  function createMenuItem(option: ListingSort): ListRowProps {
    const label = listingSortLabels[option];
    if (option === 'roommateFit' && data?.profile === null) {
      const openEditor = () => navigation.navigate('RoommateProfileEditor');
      return { label, detail: 'Add your habits first', onPress: openEditor };
    }
    const accessory = option === sort ? <Icon icon={Check} color="accent" /> : null;
    return { label, accessory, onPress: () => setSort(option) };
  }

  const showSortMenu = () => showMenu({ title: 'Sort by', items: sorts.map(createMenuItem) });

  return <Chip icon={ArrowUpDown} label={listingSortLabels[sort]} onPress={showSortMenu} />;
}
