import { listApplicableSorts, listingSortLabels } from '@quadlet/core/search/sort';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { Chip } from '../../../ui/Chip';
import { useDialogs } from '../../../ui/DialogProvider';
import { Icon } from '../../../ui/Icon';
import { useSearchState } from '../search-state';

export function SortChip() {
  const { showMenu } = useDialogs();
  const { filter, sort, setSort } = useSearchState();

  function showSortMenu() {
    showMenu({
      title: 'Sort by',
      items: listApplicableSorts(filter).map((option) => ({
        label: listingSortLabels[option],
        accessory: option === sort ? <Icon icon={Check} color="accent" /> : null,
        onPress: () => setSort(option),
      })),
    });
  }

  return <Chip icon={ArrowUpDown} label={listingSortLabels[sort]} onPress={showSortMenu} />;
}
