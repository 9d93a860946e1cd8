// The pill that a message or a caption is written in, with its Send button.
import { textLength, textProblem } from '@faodoi/core/chat/text';
import { MAX_TEXT_LENGTH } from '@faodoi/core/contract/chat';
import { formatCount } from '@faodoi/core/i18n/digits';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles, typeStyle, usePalette } from '../../../theme';
import { chatSize } from '../../../theme/chat';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { useIsComputer } from './useIsComputer';

const COUNT_FROM = MAX_TEXT_LENGTH - 200;
/** Safari ends a composition before it reports the key, and only this code gives it away. */
const IME_KEY_CODE = 229;

interface MessageBoxProps {
  label: string;
  sendLabel: string;
  value: string;
  onChange: (text: string) => void;
  onSend: () => void;
  /** There is a photo, so the text may be empty. */
  optional?: boolean;
  busy?: boolean;
  /** Buttons inside the pill, at its end. */
  children?: ReactNode;
}

export function MessageBox({
  label,
  sendLabel,
  value,
  onChange,
  onSend,
  optional = false,
  busy,
  children,
}: MessageBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t, language } = useWords();
  const onComputer = useIsComputer();
  const [focused, setFocused] = useState(false);
  const length = textLength(value);
  const problem = textProblem(value, optional);
  const tooLong = problem === 'message_too_long';
  const counts = { used: formatCount(length), limit: formatCount(MAX_TEXT_LENGTH) };

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    if (!problem && !busy) onSend();
  }

  return (
    <View style={styles.box}>
      {length >= COUNT_FROM && (
        <Text
          role={tooLong ? 'alert' : undefined}
          variant="fine"
          weight="strong"
          color={tooLong ? 'danger' : 'muted'}
          style={styles.count}
        >
          {t(tooLong ? 'chat.tooLong' : 'chat.length', counts)}
        </Text>
      )}
      <View style={styles.line}>
        <View style={[styles.pill, focused && styles.focused, tooLong && styles.invalid]}>
          {/* No maxLength: it would cut a pasted report short without a word. */}
          <TextInput
            multiline
            autoFocus={onComputer}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={palette.muted}
            value={value}
            onChangeText={onChange}
            onKeyPress={onComputer ? sendOnEnter : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[typeStyle('body', language), styles.input]}
          />
          {children}
        </View>
        <IconButton
          kind="main"
          glyph={PaperPlaneRightIcon}
          label={sendLabel}
          busy={busy}
          disabled={problem !== null}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.md },
  count: { textAlign: 'right' },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: corner.card,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 ${size.hairline}px ${palette.fieldEdge}`,
  },
  focused: { boxShadow: `0 0 0 ${size.stroke}px ${palette.accent}` },
  invalid: { boxShadow: `0 0 0 ${size.stroke}px ${palette.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: chatSize.composerMax,
    paddingVertical: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    color: palette.heading,
    // The pill shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A phone's text box grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
