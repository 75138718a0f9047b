import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';

interface SubmitButtonProps {
  label: string;
  /** The result of `useAccountForm`. */
  form: { formError?: string; isSubmitting: boolean; submit: () => void };
}

/** Submits a form, below the error that belongs to none of its fields. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      {form.formError !== undefined && (
        <Banner kind="error" message={form.formError} />
      )}
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
