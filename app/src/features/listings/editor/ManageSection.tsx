import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useListingActions } from '../use-listing-actions';
import type { EditorForm } from './use-editor-form';

export function ManageSection({ form, listing }: { form: EditorForm; listing: OwnListing }) {
  const navigation = useNavigation();
  const actions = useListingActions(listing, () =>
    navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true }),
  );
  // Resuming here saves the form too, because an expired listing needs its new end date.
  const resume = actions.resume && { ...actions.resume, onPress: () => form.submit('publish') };
  return (
    <Section title="Manage">
      <CardList>
        {Object.values({ ...actions, resume }).map(
          (action) => action && <ListRow key={action.label} accessory={null} {...action} />,
        )}
      </CardList>
    </Section>
  );
}
