import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Layout';
import { FontScaleLimit, Heading, Text } from '../../ui/Text';
import { maxFontScales, sizes } from '../../ui/theme';
import { useCampus, useProfile } from './session';

const AVATAR_SIZE = sizes.control * 1.5;

export function ProfileHeader() {
  const { displayName } = useProfile();
  const campus = useCampus();
  return (
    <Row gap="lg">
      <Avatar name={displayName} size={AVATAR_SIZE} />
      <FontScaleLimit max={maxFontScales.bar}>
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <Heading>{displayName}</Heading>
            <Text variant="small" color="textMuted">
              {campus.name}
            </Text>
          </Column>
          <Badge label="Verified student" tone="accent" icon={BadgeCheck} />
        </Column>
      </FontScaleLimit>
    </Row>
  );
}
