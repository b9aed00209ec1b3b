import { SignInButton } from '@/components/SignIn/SignInButton';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from '../Button';
import { Notice } from '../Notice';

export type SubmitButtonProps = {
  label: string;
  submit: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
};

/** A form's main button with its failure above it. Takes the result of useFormSubmit. */
export function SubmitButton({ label, submit, isSubmitting, errorMessage }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  const { status } = useSession();
  if (status === 'expired') {
    return (
      <>
        <Notice tone="warning" message="Your sign-in has run out. Sign in again to continue." />
        <SignInButton />
      </>
    );
  }
  return (
    <>
      {!isOnline && <Notice tone="warning" message="Connect to the internet to continue." />}
      {isOnline && errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={label} isBusy={isSubmitting} disabled={!isOnline} onPress={submit} />
    </>
  );
}
