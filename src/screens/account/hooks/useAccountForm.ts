import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldPath, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { describeError } from '../../../account/describe-error';

interface AccountFormOptions<Values> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

/** A form that shows a rejection of `onSubmit` at the field that caused it, or else as `formError`. */
export function useAccountForm<Values extends Record<string, string>>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Values>) {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, errors } = form.formState;

  const validateAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const { field, message } = describeError(error);
      if (field !== undefined && field in values) {
        form.setError(
          field as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        );
      } else {
        form.setError('root', { message });
      }
    }
  });

  return {
    ...form,
    isSubmitting,
    formError: errors.root?.message,
    /** Ignored while a submission is in flight, since the Enter key stays enabled. */
    submit() {
      if (!isSubmitting) {
        validateAndSubmit();
      }
    },
  };
}
