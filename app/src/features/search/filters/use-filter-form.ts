import { typedDollarsSchema } from '@quadlet/core/listings/dollars';
import {
  listingFilterSchema,
  normalizeFilter,
  type ListingFilter,
} from '@quadlet/core/search/filter';
import { useMemo } from 'react';
import { z } from 'zod';
import { useForm } from '../../../ui/form/use-form';

const typedPriceSchema = typedDollarsSchema.transform((price) => price ?? undefined);

const filterFormSchema = z
  .looseObject({ minPrice: typedPriceSchema, maxPrice: typedPriceSchema })
  .transform((values): z.input<typeof listingFilterSchema> => values)
  .pipe(listingFilterSchema)
  .transform(normalizeFilter);

/** Returns undefined when `text` is empty or invalid. */
export function parseTypedPrice(text: string): number | undefined {
  return typedPriceSchema.safeParse(text).data;
}

function convertToFormValues(filter: ListingFilter) {
  return {
    ...filter,
    minPrice: String(filter.minPrice ?? ''),
    maxPrice: String(filter.maxPrice ?? ''),
  };
}

export function useFilterForm(filter: ListingFilter, onSubmit: (filter: ListingFilter) => void) {
  const form = useForm({
    schema: filterFormSchema,
    initialValues: convertToFormValues(filter),
    onSubmit(submittedFilter) {
      onSubmit(submittedFilter);
      return Promise.resolve();
    },
  });
  const draftFilter = useMemo(
    () => filterFormSchema.safeParse(form.values).data ?? null,
    [form.values],
  );

  function clearValues() {
    const emptyValues = convertToFormValues({});
    for (const name of listingFilterSchema.keyof().options) form.setValue(name, emptyValues[name]);
  }

  /** `draftFilter` is null while a field is invalid. */
  return { ...form, draftFilter, clearValues };
}

export interface FilterSectionProps {
  form: ReturnType<typeof useFilterForm>;
}
