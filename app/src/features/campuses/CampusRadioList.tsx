import { formatCampusTown } from '@quadlet/core/campuses/format';
import type { University } from '@quadlet/core/campuses/university';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface CampusRadioListProps {
  campuses: University[];
  selectedId: string;
  onSelect: (universityId: string) => void;
}

export function CampusRadioList({ campuses, selectedId, onSelect }: CampusRadioListProps) {
  return (
    <View role="radiogroup" aria-label="Campus">
      <CardList>
        {campuses.map((campus) => {
          const isSelected = campus.id === selectedId;
          return (
            <Touchable
              key={campus.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(campus.id)}
              style={styles.row}
            >
              <Row gap="md">
                <Column gap="none" isFlexible>
                  <Text>{campus.name}</Text>
                  <Text variant="small" color="textMuted">
                    {formatCampusTown(campus)}
                  </Text>
                </Column>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accent' : 'borderStrong'}
                  size={sizes.iconLarge}
                />
              </Row>
            </Touchable>
          );
        })}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
