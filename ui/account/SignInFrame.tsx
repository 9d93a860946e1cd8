// What Login and Register have in common: both are for someone signed out, and both end on the map.
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../state/account/useProfile';
import type { LossQuestion } from '../../state/account/useSignIn';
import { useWords } from '../../state/hooks';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Dialog } from '../Dialog';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { returnToMap } from './returnToMap';

interface SignInFrameProps {
  title: string;
  intro: string;
  question: LossQuestion | null;
  children: ReactNode;
}

export function SignInFrame({ title, intro, question, children }: SignInFrameProps): ReactNode {
  const { t } = useWords();
  const signedIn = useProfile() !== null;
  useFocusEffect(
    useCallback(() => {
      if (signedIn) returnToMap();
    }, [signedIn]),
  );

  return (
    <Screen title={title}>
      {/* In a browser this is a form element, which password managers look for. */}
      <View role="form" aria-label={title} style={styles.form}>
        <Text color="muted" style={styles.intro}>
          {intro}
        </Text>
        {children}
      </View>
      {question && (
        <Dialog
          title={t('account.otherUserTitle')}
          body={t('account.otherUserBody', { username: question.username })}
          confirm={{
            kind: 'danger',
            label: t('account.deleteAndLogIn'),
            onPress: () => question.answer(true),
          }}
          onCancel={() => question.answer(false)}
        >
          <Banner tone="caution" text={t('account.unsent', { count: question.unsent })} />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gutter },
  intro: { paddingHorizontal: space.sm },
});
