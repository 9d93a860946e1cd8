// Screens for when the app itself cannot run. They depend on none of its services.
import { createTranslator, type Translate } from '@faodoi/core/i18n/translator';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { deviceLanguage } from '../../device/language';
import { SchemeContext } from '../../theme';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ScreenGround } from '../Screen';

function Standalone({ describe }: { describe: (t: Translate) => EmptyStateProps }): ReactNode {
  const [translator] = useState(() => createTranslator(deviceLanguage()));
  useEffect(() => hideSplash(), []);
  return (
    <I18nextProvider i18n={translator}>
      <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <ScreenGround>
          <EmptyState {...describe(translator.t)} />
        </ScreenGround>
      </SchemeContext>
    </I18nextProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Standalone
      describe={(t) => ({
        glyph: WarningIcon,
        title: t('common.crashTitle'),
        detail: t('common.crashBody'),
        action: { label: t('common.retry'), onPress: retry },
      })}
    />
  );
}

export function UnsafeAddressScreen(): ReactNode {
  return (
    <Standalone
      describe={(t) => ({
        glyph: LockSimpleOpenIcon,
        title: t('common.unsafeTitle'),
        detail: t('common.unsafeBody'),
      })}
    />
  );
}
