import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useCampus } from '../accounts/session';
import { CampusCard } from './CampusCard';
import { CampusReportSheet } from './CampusReportSheet';
import { ChooseAgainRow } from './ChooseAgainRow';

export function CampusSettingsScreen() {
  const campus = useCampus();
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <Screen>
      <CampusCard campus={campus} />
      <CardList>
        <ListRow
          icon={Flag}
          label="Report a mistake"
          detail="A wrong name, pin or campus list"
          onPress={() => setIsReportOpen(true)}
        />
        <ChooseAgainRow />
      </CardList>
      <CampusReportSheet isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </Screen>
  );
}
