import { ApiError } from '@faodoi/core/api/ApiError';
import { accountInputs, type RegisterInput } from '@faodoi/core/contract/accountInputs';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useProfile } from '../../state/account/useProfile';
import { useSignIn } from '../../state/account/useSignIn';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Button } from '../Button';
import { Section } from '../Section';
import { ConsentField } from './ConsentField';
import { DiscardQuestion } from './DiscardQuestion';
import { CredentialFields, DetailFields } from './fields';
import { RequestBanner } from './RequestBanner';
import { SignInFrame } from './SignInFrame';

const BLANK = { fullName: '', unit: '', phone: '', username: '', password: '', locationConsent: false };

export function RegisterScreen(): ReactNode {
  const { t, language } = useWords();
  const { session } = useServices();
  const registered = useProfile() !== null;
  const form = useForm({ resolver: zodResolver(accountInputs[language].register), defaultValues: BLANK });
  const attempt = useSignIn<RegisterInput>((input, confirmLoss) =>
    session.register(input, confirmLoss).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'username_taken')) throw error;
      form.setError('username', { message: t('errors.username_taken') }, { shouldFocus: true });
    }),
  );
  const submit = (): void => void form.handleSubmit(attempt.begin)();

  return (
    <SignInFrame title={t('account.register')} intro={t('account.registerIntro')} question={attempt.question}>
      <FormProvider {...form}>
        <Section label={t('account.yourDetails')}>
          <DetailFields next="username" />
        </Section>
        <Section label={t('account.signInDetails')}>
          <CredentialFields choosing />
        </Section>
        <Section label={t('account.location')}>
          <ConsentField />
        </Section>
      </FormProvider>
      <RequestBanner error={attempt.error} onRetry={submit} />
      <Button kind="main" label={t('account.register')} busy={attempt.busy} onPress={submit} />
      <DiscardQuestion unsaved={form.formState.isDirty && !registered} />
    </SignInFrame>
  );
}
