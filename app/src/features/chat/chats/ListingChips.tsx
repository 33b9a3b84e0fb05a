import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { spacing } from '../../../ui/theme';
import { useEnquiredListings } from '../queries';

interface ListingChipsProps {
  value: string | undefined;
  onChange: (listingId: string | undefined) => void;
}

/** Narrows Chats to one of my listings. */
export function ListingChips({ value, onChange }: ListingChipsProps) {
  const listings = useEnquiredListings().data?.items ?? [];
  if (listings.length === 0 && value === undefined) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label="Listing" style={styles.chips}>
        {[{ id: undefined, title: 'All' }, ...listings].map(({ id, title }) => (
          <Chip
            key={id ?? 'all'}
            role="radio"
            label={title}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg },
});
