import { StyleSheet, View } from 'react-native';
import { useRefetchOnFocus } from '../../../client/use-refetch-on-focus';
import { Banner } from '../../../ui/Banner';
import { Screen } from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import { SearchControls } from '../filters/SearchControls';
import { useSearchMap } from '../queries';
import { useSearchState } from '../search-state';
import { useIsOutdated } from '../use-is-outdated';
import { ResultsMap } from './ResultsMap';

export function MapScreen() {
  const query = useSearchMap(useSearchState().filter);
  const isOutdated = useIsOutdated(query);
  useRefetchOnFocus(query);
  return (
    <Screen isScrollable={false} safeEdges={['top']}>
      <View style={styles.header}>
        <SearchControls />
      </View>
      {query.isError && query.fetchStatus === 'idle' && (
        <Banner
          isBar
          tone="warning"
          message="Couldn't load the latest listings."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      <ResultsMap result={query.data} isLoading={query.isLoading || isOutdated} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md } });
