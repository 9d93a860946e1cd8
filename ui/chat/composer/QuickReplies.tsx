// One-tap replies: a row that scrolls, and unfolds for a glove that cannot swipe.
import { QUICK_REPLIES } from '@faodoi/core/chat/quickReplies';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { feelChoice } from '../../../device/haptics';
import { useChatState, useUserChat } from '../../../state/chat/hooks';
import { useWords } from '../../../state/hooks';
import { space } from '../../../theme';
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
/** A glove often lands twice. */
const BOUNCE_MS = 1000;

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
  const crewWaits = useChatState(({ threads }) => Boolean(threads[threadId]?.waitingSince));
  const [unfolded, setUnfolded] = useState(false);
  const [locating, setLocating] = useState(false);
  const justTapped = useRef(new Set<Reply>());

  async function choose(reply: Reply): Promise<void> {
    if (justTapped.current.has(reply)) return;
    justTapped.current.add(reply);
    setTimeout(() => justTapped.current.delete(reply), BOUNCE_MS);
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

  if (hidden || (role === 'control' && !crewWaits)) return null;
  const replies = role === 'member' ? (Object.keys(GLYPHS) as Reply[]) : (['acknowledged'] as const);
  const foldable = role === 'member' && !wide;
  const inOneRow = foldable && !unfolded;
  return (
    <View role="group" aria-label={t('chat.quickReplies')} style={styles.tray}>
      <ScrollView
        key={String(inOneRow)}
        horizontal={inOneRow}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.pills, !inOneRow && styles.wrapped]}
      >
        {replies.map((reply) => (
          <ActionPill
            key={reply}
            glyph={GLYPHS[reply]}
            label={reply === 'position' ? t('chat.sendPosition') : QUICK_REPLIES[reply][language]}
            busy={reply === 'position' && locating}
            onPress={() => choose(reply)}
            style={unfolded && styles.stretched}
          />
        ))}
      </ScrollView>
      {foldable && (
        <IconButton
          glyph={unfolded ? CaretDownIcon : SquaresFourIcon}
          label={t('chat.allReplies')}
          aria-expanded={unfolded}
          onPress={toggle}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { maxHeight: '60%', flexDirection: 'row', paddingTop: space.xs },
  pills: { flexDirection: 'row', gap: space.sm, paddingLeft: space.md, paddingRight: space.sm },
  wrapped: { flexWrap: 'wrap' },
  stretched: { flexGrow: 1, maxWidth: '100%' },
  toggle: { alignSelf: 'flex-end', marginRight: space.md },
});
