// Checks and sends only what was changed, so an edit made on another device is not undone.
import { accountInputs, type ProfileChange } from '@faodoi/core/contract/accountInputs';
import type { Profile } from '@faodoi/core/contract/accounts';
import { formatPhone } from '@faodoi/core/contract/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Button } from '../Button';
import { Hairline } from '../Card';
import { FailureBanner } from '../FailureBanner';
import { Section } from '../Section';
import { ConsentField } from './ConsentField';
import { DiscardQuestion } from './DiscardQuestion';
import { DetailFields } from './fields';

function editable({ fullName, unit, phone, locationConsent }: Profile): ProfileChange {
  return { fullName, unit, phone: formatPhone(phone), locationConsent };
}

function changesFrom(stored: ProfileChange, typed: ProfileChange): ProfileChange {
  return Object.fromEntries(
    Object.entries(typed).filter(([name, value]) => value !== stored[name as keyof ProfileChange]),
  );
}

export function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t, language } = useWords();
  const { session, toasts } = useServices();
  const values = editable(profile);
  const check = zodResolver(accountInputs[language].profileChange);
  const form = useForm<ProfileChange>({
    resolver: (typed, ...rest) => check(changesFrom(values, typed), ...rest),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const save = useMutation({
    mutationFn: session.changeProfile,
    onSuccess(stored) {
      form.reset(editable(stored), { keepDirtyValues: false });
      toasts.show(t('account.saved'));
    },
  });
  const { isDirty } = form.formState;

  function submit(): void {
    if (isDirty && !save.isPending) void form.handleSubmit((changes) => save.mutate(changes))();
  }

  return (
    <Section label={t('account.yourDetails')}>
      <FormProvider {...form}>
        <DetailFields next={submit} readOnly={save.isPending} />
        {profile.role === 'member' && (
          <>
            <Hairline />
            <ConsentField disabled={save.isPending} />
          </>
        )}
      </FormProvider>
      {isDirty && <FailureBanner error={save.error} detail={t('account.notSaved')} onRetry={submit} />}
      <Button
        kind={isDirty ? 'main' : 'plain'}
        label={t('account.save')}
        disabled={!isDirty}
        busy={save.isPending}
        onPress={submit}
      />
      <DiscardQuestion unsaved={isDirty} />
    </Section>
  );
}
