import { formatFlexibility } from '@quadlet/core/search/active-filters';
import type { Stay } from '@quadlet/core/search/stay';
import { listTermPresets } from '@quadlet/core/search/terms';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { DateField } from '../../../ui/form/DateField';
import { SwitchRow } from '../../../ui/form/SwitchRow';
import { Section } from '../../../ui/Section';
import { useToday } from '../../accounts/session';
import { FieldPair } from './FieldPair';
import type { FilterSectionProps } from './use-filter-form';

const FLEX_DAY_OPTIONS = [0, 7, 14];

export function DateFilters({ form: { values, setValue, getError } }: FilterSectionProps) {
  const today = useToday();
  const terms = listTermPresets(today);
  const selectedTerm = terms.find(({ from, to }) => from === values.from && to === values.to);

  function toggleTerm(term: Stay) {
    const stay = term === selectedTerm ? undefined : term;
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
    <Section title="Dates">
      <SingleChoice
        label="Term"
        options={terms}
        getLabel={(term) => term.label}
        value={selectedTerm}
        onChange={toggleTerm}
      />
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
