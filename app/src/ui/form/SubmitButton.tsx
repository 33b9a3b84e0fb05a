import type { ComponentProps } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface SubmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isDisabled'
> {
  /** From `useForm`. */
  form: { formError: string | undefined; isSubmitting: boolean; submit: () => void };
}

/** For a footer, where a failure that belongs to no field stays in view above the keyboard. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <Banner tone="danger" message={form.formError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
