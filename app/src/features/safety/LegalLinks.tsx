import { StyleSheet } from 'react-native';
import { usePorts, useServerUrl } from '../../services';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useShowError } from '../../ui/ToastProvider';
import { Touchable } from '../../ui/Touchable';

const legalPages = [
  { label: 'Terms of Use', path: '/terms' },
  { label: 'Privacy Notice', path: '/privacy' },
];

export function LegalLinks() {
  const { links } = usePorts();
  const serverUrl = useServerUrl();
  const showError = useShowError();
  return (
    <Row gap="lg" isWrapping style={styles.row}>
      {legalPages.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => void links.openExternalUrl(serverUrl + path).catch(showError)}
        >
          <Text variant="small" color="accent" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0 },
  label: { textDecorationLine: 'underline' },
});
