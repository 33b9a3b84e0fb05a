import { addDays } from '@quadlet/core/dates';
import { spaceKindLabels } from '@quadlet/core/listings/attributes';
import { isRoomRequest } from '@quadlet/core/listings/content';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { DateField } from '../../../ui/form/DateField';
import { DollarField } from '../../../ui/form/DollarField';
import { FieldPair } from '../../../ui/form/FieldPair';
import { TermChoice } from '../../../ui/form/TermChoice';
import { Section } from '../../../ui/Section';
import { useToday } from '../../accounts/session';
import { PriceComparison } from '../../search/PriceComparison';
import { parseAmount } from './editor-values';
import type { EditorForm } from './use-editor-form';

export function TermsSection({ form }: { form: EditorForm }) {
  const today = useToday();
  const { values } = form;
  const needsRoom = isRoomRequest(values);
  const isSublet = values.type === 'sublet';
  const dayAfterStart = addDays(values.availableFrom ?? today, 1);
  return (
    <Section title={needsRoom ? 'Budget and dates' : 'Price and dates'}>
      <DollarField
        label={needsRoom ? 'Budget per month' : 'Price per month'}
        hint={
          needsRoom
            ? 'The most you would pay.'
            : `For the ${spaceKindLabels[values.space].toLowerCase()}.`
        }
        {...form.getTextProps('priceMonthly')}
      />
      {!needsRoom && (
        <PriceComparison
          space={values.space}
          bedrooms={values.bedrooms}
          priceMonthly={parseAmount(values.priceMonthly)}
          listingId={form.listingId}
        />
      )}
      <TermChoice
        today={today}
        from={values.availableFrom}
        to={values.availableTo}
        onChange={(term) => {
          form.setValue('availableFrom', term?.from ?? null);
          form.setValue('availableTo', term?.to ?? null);
        }}
      />
      <FieldPair
        start={
          <DateField
            label={needsRoom ? 'Needed from' : 'Available from'}
            value={values.availableFrom}
            minDate={today}
            error={form.getError('availableFrom')}
            onChange={(date) => form.setValue('availableFrom', date)}
          />
        }
        end={
          <DateField
            label={needsRoom ? 'Needed to' : 'Available to'}
            placeholder={isSublet ? 'Choose' : 'Optional'}
            value={values.availableTo}
            minDate={dayAfterStart > today ? dayAfterStart : today}
            error={form.getError('availableTo')}
            onChange={(date) => form.setValue('availableTo', date)}
          />
        }
      />
      {isSublet && (
        <SingleChoice
          label="Has your landlord agreed to the sublet?"
          options={[true, false]}
          getLabel={(hasAgreed) => (hasAgreed ? 'Yes' : 'Not yet')}
          value={values.landlordAgreed}
          onChange={(hasAgreed) => form.setValue('landlordAgreed', hasAgreed)}
        />
      )}
    </Section>
  );
}
