import { accountInputs } from '@faodoi/core/contract/accountInputs';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSignIn } from '../../state/account/useSignIn';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { CredentialFields } from './fields';
import { RequestBanner } from './RequestBanner';
import { SignInFrame } from './SignInFrame';

export function LoginScreen(): ReactNode {
  const { t, language } = useWords();
  const router = useRouter();
  const { session } = useServices();
  const expired = useStore(session, (state) => state.expired);
  const form = useForm({
    resolver: zodResolver(accountInputs[language].login),
    defaultValues: { username: expired?.username ?? '', password: '' },
  });
  const attempt = useSignIn(session.logIn);
  const submit = (): void => void form.handleSubmit(attempt.begin)();

  return (
    <SignInFrame title={t('account.logIn')} intro={t('account.logInIntro')} question={attempt.question}>
      {expired && <Banner tone="info" text={t('errors.unauthenticated')} detail={t('account.signInEnded')} />}
      <Card>
        <FormProvider {...form}>
          <CredentialFields next={submit} />
        </FormProvider>
        <RequestBanner error={attempt.error} onRetry={submit} />
        <Button kind="main" label={t('account.logIn')} busy={attempt.busy} onPress={submit} />
        <Button label={t('account.register')} onPress={() => router.navigate('/register')} />
      </Card>
      <View style={styles.notes}>
        <Text variant="note">{t('account.logInLocation')}</Text>
        <Text variant="note">{t('account.forgotPassword')}</Text>
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, paddingHorizontal: space.sm },
});
