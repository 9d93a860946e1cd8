import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../state/hooks';
import { corner, size, space, themedStyles, typeStyle, usePalette } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers alone, where an icon and a placeholder already say it. */
  labelHidden?: boolean;
  glyph?: Glyph;
  hint?: string;
  error?: string;
  /** A button inside the field, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  glyph,
  hint,
  error,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { language } = useWords();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {glyph && (
          <View style={styles.leading}>
            <Icon glyph={glyph} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={note === undefined ? undefined : noteId}
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[typeStyle('body', language), styles.input, style]}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="note"
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.field,
    borderWidth: size.hairline,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 ${size.hairline}px ${palette.accent}` },
  invalid: { borderColor: palette.danger },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    color: palette.heading,
    // The box shows focus, around the icon and the button too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
