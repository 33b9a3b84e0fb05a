import { formatFlexibility } from '@quadlet/core/search/active-filters';
import type { Stay } from '@quadlet/core/search/stay';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { DateField } from '../../../ui/form/DateField';
import { FieldPair } from '../../../ui/form/FieldPair';
import { SwitchRow } from '../../../ui/form/SwitchRow';
import { TermChoice } from '../../../ui/form/TermChoice';
import { Section } from '../../../ui/Section';
import { useToday } from '../../accounts/session';
import type { FilterSectionProps } from './use-filter-form';

const FLEX_DAY_OPTIONS = [0, 7, 14];

export function DateFilters({ form: { values, setValue, getError } }: FilterSectionProps) {
  const today = useToday();

  function setStay(stay: Stay | undefined) {
    setValue('from', stay?.from);
    setValue('to', stay?.to);
  }

  const getDateProps = (name: 'from' | 'to') => ({
    placeholder: 'Any',
    value: values[name],
    error: getError(name),
    onChange: (date: string | null) => setValue(name, date ?? undefined),
  });

  return (
    <Section title="Your stay">
      <TermChoice today={today} from={values.from} to={values.to} onChange={setStay} />
      <FieldPair
        start={<DateField label="Available from" minDate={today} {...getDateProps('from')} />}
        end={<DateField label="To" minDate={values.from ?? today} {...getDateProps('to')} />}
      />
      {(values.from ?? values.to) !== undefined && (
        <>
          <SwitchRow
            label="Whole stay only"
            hint="Hide listings that cover only part of your dates"
            value={values.wholeStay ?? false}
            onChange={(isOn) => setValue('wholeStay', isOn)}
          />
          <SingleChoice
            label="Flexibility"
            options={FLEX_DAY_OPTIONS}
            getLabel={formatFlexibility}
            value={values.flexDays ?? 0}
            onChange={(flexDays) => setValue('flexDays', flexDays)}
          />
        </>
      )}
    </Section>
  );
}
