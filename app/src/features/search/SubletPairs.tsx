import { formatDateRange } from '@quadlet/core/dates';
import { formatDollars } from '@quadlet/core/listings/format';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { SubletPair } from '@quadlet/core/search/results';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useToday } from '../accounts/session';
import { ThumbnailRow } from './cards/ThumbnailRow';
import { useSubletPairs } from './queries';

function PairSummary({ pair }: { pair: SubletPair }) {
  const today = useToday();
  return (
    <Column>
      <Divider />
      <Text variant="title">{formatDollars(pair.totalCost)} for both</Text>
      {[pair.first, pair.second].map(({ listing, from, to, cost }) => (
        <ThumbnailRow key={listing.id} listing={listing} size="small">
          <Text numberOfLines={1}>{listing.title}</Text>
          <Text variant="small" color="textMuted">
            {formatDateRange(from, to, today)} · {formatDollars(cost)}
          </Text>
        </ThumbnailRow>
      ))}
    </Column>
  );
}

/** Shows the cheapest pair and collapses the others, so that the results stay visible. */
export function SubletPairs({ filter }: { filter: ListingFilter }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const pairs = useSubletPairs(filter).data?.pairs ?? [];
  if (pairs.length === 0) return null;
  const shownPairs = isExpanded ? pairs : pairs.slice(0, 1);
  return (
    <View style={styles.section}>
      <Card>
        <Heading variant="body" color="accent" isStrong>
          Two sublets cover your whole stay
        </Heading>
        {shownPairs.map((pair) => (
          <PairSummary key={pair.first.listing.id} pair={pair} />
        ))}
        {shownPairs.length < pairs.length && (
          <Button label="Show more pairs" variant="secondary" onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: spacing.lg } });
