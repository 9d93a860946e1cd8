import { DAYS_UNTIL_PURGE, type Profile } from '@faodoi/core/contract/accounts';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { LeaveDialog, type Leaving } from './LeaveDialog';

export function AccountSection({ profile }: { profile: Profile }): ReactNode {
  const { t } = useWords();
  const { session } = useServices();
  const [asking, setAsking] = useState<Leaving | null>(null);
  const logOut: Leaving = {
    title: t('account.logOutTitle'),
    body: t('account.logOutBody'),
    confirmLabel: t('account.logOut'),
    doneText: t('account.loggedOut'),
    leave: session.logOut,
  };
  const deletion: Leaving = {
    title: t('account.deletionTitle'),
    body: t('account.deletionBody', { days: DAYS_UNTIL_PURGE }),
    confirmLabel: t('account.confirmDeletion'),
    doneText: t('account.deletionRequested'),
    leave: session.requestDeletion,
  };

  return (
    <>
      <Section rows label={t('account.account')}>
        <ListRow glyph={UserCircleIcon} title={profile.username} detail={t(`account.role.${profile.role}`)} />
        <ListRow
          glyph={SignOutIcon}
          color="accent"
          title={t('account.logOut')}
          onPress={() => setAsking(logOut)}
        />
        <ListRow
          glyph={TrashIcon}
          color="danger"
          title={t('account.requestDeletion')}
          onPress={() => setAsking(deletion)}
        />
      </Section>
      {asking && <LeaveDialog {...asking} userId={profile.userId} onCancel={() => setAsking(null)} />}
    </>
  );
}
