import { formatViewingTime } from '@quadlet/core/chat/viewing-text';
import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useCampus } from '../../accounts/session';
import { formatDeviceTime } from './viewing-times';

/** Shows `time` at the campus, and on the device where that differs. */
export function ViewingTime({ time, isClosed = false }: { time: string; isClosed?: boolean }) {
  const { timeZone } = useCampus();
  const deviceTime = formatDeviceTime(time, timeZone);
  return (
    <Column gap="none" style={styles.column}>
      <Text
        variant="small"
        isStrong={!isClosed}
        color={isClosed ? 'textMuted' : 'text'}
        style={isClosed && styles.closed}
      >
        {formatViewingTime(time, timeZone)}
      </Text>
      {deviceTime !== null && !isClosed && (
        <Text variant="caption" color="textMuted">
          {deviceTime}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
  closed: { textDecorationLine: 'line-through' },
});
