import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import { Dialog } from '../Dialog';

/** Asks before the screen closes on text that is not saved. */
export function DiscardQuestion({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Dialog
      title={t('account.discardTitle')}
      confirm={{ kind: 'danger', label: t('account.discard'), onPress: () => navigation.dispatch(leaving) }}
      cancelLabel={t('account.keepEditing')}
      onCancel={() => setLeaving(null)}
    />
  );
}
