import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Banner } from '../Banner';

/** Offers notifications until the user answers, and says how late they can be. */
export function NoticeOffer(): ReactNode {
  const { t } = useWords();
  const { notices } = useServices().chat;
  const { access } = useStore(notices);
  const { declined } = useStore(notices.offer);
  useEffect(() => void notices.check(), [notices]);

  if (access !== 'unasked' || declined) return null;
  return (
    <Banner
      tone="info"
      glyph={BellIcon}
      text={t('chatNotices.ask')}
      detail={t(Platform.OS === 'web' ? 'chatNotices.askInBrowser' : 'chatNotices.askOnPhone')}
      action={{ label: t('chatNotices.turnOn'), onPress: notices.ask }}
      onDismiss={() => notices.offer.setState({ declined: true })}
    />
  );
}
