import { getFieldErrors, ProblemError, type FieldErrors } from '@quadlet/core/contract/errors';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import type { z } from 'zod';
import { getErrorMessage } from '../../client/errors';

interface FormOptions<Values, Output> {
  /** The schema that the server validates with. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  onSubmit: (output: Output) => Promise<unknown>;
}

type FieldName<Values> = keyof Values & string;
type TextFieldName<Values> = {
  [Name in FieldName<Values>]: Values[Name] extends string ? Name : never;
}[FieldName<Values>];

function validateValues(schema: z.ZodType, values: unknown): FieldErrors {
  const { error } = schema.safeParse(values);
  return error ? getFieldErrors(error) : {};
}

/** Formik, validated by a zod schema, with the server's field errors shown by their fields. */
export function useForm<Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>) {
  // Kept outside Formik, whose next validation would clear it.
  const [failure, setFailure] = useState<{ error: unknown; values: Values }>();
  const serverErrors =
    (failure?.error instanceof ProblemError && failure.error.problem.fields) || {};

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(schema, values),
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values) {
      setFailure(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });

  // Formik validates a change against the last render's values, which is wrong for two in a row.
  const errors = useMemo(() => validateValues(schema, formik.values), [schema, formik.values]);

  function getError(name: FieldName<Values>): string | undefined {
    const isErrorShown = formik.getFieldMeta(name).touched || formik.submitCount > 0;
    if (isErrorShown && errors[name]) return errors[name];
    return failure?.values[name] === formik.values[name] ? serverErrors[name] : undefined;
  }

  function setValue<Name extends FieldName<Values>>(name: Name, value: Values[Name]): void {
    void formik.setFieldValue(name, value);
  }

  const isShownByField = Object.keys(serverErrors).some((name) => name in initialValues);

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    /** Counts finished attempts. Pass it to `Screen`, which scrolls to the first error. */
    submitCount: formik.submitCount - Number(formik.isSubmitting),
    /** A failure that belongs to no field. */
    formError: failure && !isShownByField ? getErrorMessage(failure.error) : undefined,
    getError,
    setValue,
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    getTextProps: (name: TextFieldName<Values>) => ({
      value: String(formik.values[name]),
      error: getError(name),
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      // Leaving an empty field is not yet a mistake.
      onBlur: () => void formik.setFieldTouched(name, formik.values[name] !== ''),
    }),
  };
}
