import { useRouter } from 'expo-router';
import { SignInIcon } from 'phosphor-react-native/src/icons/SignIn';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactNode } from 'react';
import { useProfile } from '../../state/account/useProfile';
import { useWords } from '../../state/hooks';
import { IconButton } from '../IconButton';

const VIEWER = { glyph: SignInIcon, label: 'account.logIn', path: '/login' } as const;
const SIGNED_IN = { glyph: UserCircleIcon, label: 'account.profile', path: '/profile' } as const;

/** Floats over the map: Login for a viewer, Profile for everyone else. */
export function AccountButton(): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const { glyph, label, path } = useProfile() ? SIGNED_IN : VIEWER;
  return <IconButton kind="floating" glyph={glyph} label={t(label)} onPress={() => router.navigate(path)} />;
}
