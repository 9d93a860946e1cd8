// One-tap replies: a row that scrolls, and unfolds for a glove that cannot swipe.
import { QUICK_REPLIES } from '@faodoi/core/chat/quickReplies';
import { LinearGradient } from 'expo-linear-gradient';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { feelChoice } from '../../../device/haptics';
import { useChatState, useUserChat } from '../../../state/chat/hooks';
import { useWords } from '../../../state/hooks';
import { corner, size, space, usePalette } from '../../../theme';
import { Button } from '../../Button';
import type { Glyph } from '../../Icon';
import { IconButton } from '../../IconButton';
import { useIsWide } from '../../useIsWide';
import { ActionPill } from '../ActionPill';
import { useSend, type Trouble } from './useSend';
import { useSendPosition } from './useSendPosition';

type Reply = keyof typeof QUICK_REPLIES | 'position';

const GLYPHS: Record<Reply, Glyph> = {
  acknowledged: CheckCircleIcon,
  position: MapPinIcon,
  reachedSite: FlagIcon,
  needReinforcements: UsersThreeIcon,
  underControl: ShieldCheckIcon,
  fireOut: DropIcon,
  noFireFound: TreeIcon,
};
const BOUNCE_MS = 1000;

/** A glove often lands twice. */
function createBounceCheck(): (reply: Reply) => boolean {
  const justTapped = new Set<Reply>();
  return (reply) => {
    if (justTapped.has(reply)) return true;
    justTapped.add(reply);
    setTimeout(() => justTapped.delete(reply), BOUNCE_MS);
    return false;
  };
}

interface QuickRepliesProps {
  threadId: string;
  hidden: boolean;
  onOutcome: (trouble: Trouble | null) => void;
}

export function QuickReplies({ threadId, hidden, onOutcome }: QuickRepliesProps): ReactNode {
  const { t, language } = useWords();
  const { role } = useUserChat();
  const send = useSend();
  const sendPosition = useSendPosition();
  const wide = useIsWide();
  const { ground, hairline } = usePalette();
  const crewWaits = useChatState(({ threads }) => Boolean(threads[threadId]?.waitingSince));
  const [unfolded, setUnfolded] = useState(false);
  const [locating, setLocating] = useState(false);
  const [isBounce] = useState(createBounceCheck);

  async function choose(reply: Reply): Promise<void> {
    if (isBounce(reply)) return;
    feelChoice();
    setUnfolded(false);
    if (reply !== 'position')
      return onOutcome(await send(threadId, { text: QUICK_REPLIES[reply][language] }));
    setLocating(true);
    onOutcome(await sendPosition(threadId));
    setLocating(false);
  }

  function toggle(): void {
    Keyboard.dismiss();
    setUnfolded(!unfolded);
  }

  if (hidden) return null;
  // One tap takes a crew that needs no more than that off the waiting list.
  if (role === 'control') {
    const label = t('chat.replyWith', { text: QUICK_REPLIES.acknowledged[language] });
    return (
      crewWaits && (
        <ActionPill
          glyph={CheckCircleIcon}
          label={label}
          onPress={() => choose('acknowledged')}
          style={styles.answer}
        />
      )
    );
  }

  const pills = (Object.keys(GLYPHS) as Reply[]).map((reply) => (
    <ActionPill
      key={reply}
      glyph={GLYPHS[reply]}
      label={reply === 'position' ? t('chat.sendPosition') : QUICK_REPLIES[reply][language]}
      busy={reply === 'position' && locating}
      onPress={() => choose(reply)}
      style={unfolded && [styles.cell, styles.tile]}
    />
  ));
  const group = {
    role: 'group',
    'aria-label': t('chat.quickReplies'),
    keyboardShouldPersistTaps: 'handled',
  } as const;
  if (wide || unfolded) {
    return (
      <ScrollView
        {...group}
        style={[styles.tray, { borderTopColor: hairline }]}
        contentContainerStyle={[styles.pills, styles.wrapped]}
      >
        {pills}
        {unfolded && (
          <Button
            kind="link"
            glyph={CaretDownIcon}
            label={t('chat.fold')}
            onPress={toggle}
            style={styles.cell}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.folded}>
      <ScrollView
        {...group}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {pills}
      </ScrollView>
      <LinearGradient colors={[`${ground}00`, ground]} start={[0, 0]} end={[1, 0]} style={styles.fade} />
      <IconButton glyph={SquaresFourIcon} label={t('chat.allReplies')} onPress={toggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  folded: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: space.md },
  fade: { alignSelf: 'stretch', width: space.gutter, marginLeft: -space.gutter, pointerEvents: 'none' },
  answer: { alignSelf: 'flex-end', marginHorizontal: space.md, marginTop: space.xs },
  tray: { flexGrow: 0, maxHeight: '65%', borderTopWidth: size.hairline },
  pills: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
  wrapped: { flexWrap: 'wrap', paddingTop: space.md },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  tile: {
    justifyContent: 'flex-start',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.bubble,
  },
});
