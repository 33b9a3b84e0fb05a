import { amenityLabels, type Amenity } from '@quadlet/core/listings/attributes';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Car from 'lucide-react-native/icons/car';
import Globe from 'lucide-react-native/icons/globe';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { Section } from '../../../ui/Section';
import { FactRow } from './FactRow';

const iconByAmenity: Record<Amenity, LucideIcon> = {
  furnished: Sofa,
  laundry: WashingMachine,
  parking: Car,
  pets: PawPrint,
  air_conditioning: Snowflake,
  step_free: Accessibility,
  no_credit_needed: Globe,
};

export function AmenitySection({ amenities }: { amenities: Amenity[] }) {
  return (
    <Section title="What it offers">
      {amenities.map((amenity) => (
        <FactRow key={amenity} icon={iconByAmenity[amenity]} text={amenityLabels[amenity]} />
      ))}
    </Section>
  );
}
