import { getDistanceMeters, METERS_PER_MILE } from '@quadlet/core/geo';
import { isRoomRequest } from '@quadlet/core/listings/content';
import { formatMiles } from '@quadlet/core/listings/format';
import { Banner } from '../../../ui/Banner';
import { Section } from '../../../ui/Section';
import { useCampus } from '../../accounts/session';
import { AddressField } from '../../places/AddressField';
import type { EditorForm } from './use-editor-form';

/** A pin beyond this is more often a same-named street in another town than a long commute. */
const DISTANCE_WARNING_MILES = 30;

export function LocationSection({ form }: { form: EditorForm }) {
  const campus = useCampus();
  const { addressText, point } = form.values;
  const needsRoom = isRoomRequest(form.values);
  const distanceMiles = point ? getDistanceMeters(campus, point) / METERS_PER_MILE : 0;
  return (
    <Section title="Location">
      <AddressField
        label={needsRoom ? 'Preferred area' : 'Address'}
        hint={
          needsRoom
            ? 'Leave it empty for anywhere near campus.'
            : 'Only you see the address. Students see an approximate area.'
        }
        center={campus}
        value={{ addressText, point }}
        error={form.getError('addressText')}
        onChange={(address) => {
          form.setValue('addressText', address.addressText);
          if (address.point !== point) form.setValue('point', address.point);
        }}
      />
      {distanceMiles > DISTANCE_WARNING_MILES && (
        <Banner
          tone="warning"
          message={`This pin is ${formatMiles(distanceMiles)} from campus. Check that it's in the right town.`}
        />
      )}
    </Section>
  );
}
