import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../state/hooks';
import { corner, shadow, space, usePalette } from '../theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONES = {
  info: { glyph: InfoIcon, ink: 'accent', ground: 'accentWash', role: 'status' },
  success: { glyph: CheckCircleIcon, ink: 'success', ground: 'successWash', role: 'status' },
  caution: { glyph: WarningIcon, ink: 'caution', ground: 'cautionWash', role: 'alert' },
  danger: { glyph: WarningCircleIcon, ink: 'danger', ground: 'dangerWash', role: 'alert' },
} as const;

export interface BannerProps {
  tone: keyof typeof TONES;
  text: string;
  detail?: string;
  glyph?: Glyph;
  action?: { label: string; onPress: () => void; busy?: boolean };
  onDismiss?: () => void;
  /** Casts a shadow, for use over the map. */
  floating?: boolean;
}

export function Banner({ tone, text, detail, glyph, action, onDismiss, floating }: BannerProps): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  const look = TONES[tone];
  return (
    <View
      role={look.role}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette[look.ground] }, floating && shadow.floating]}
    >
      <Icon glyph={glyph ?? look.glyph} color={look.ink} filled />
      <View style={styles.words}>
        <Text variant="label">{text}</Text>
        {detail !== undefined && (
          <Text variant="note" color="body">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button kind="link" {...action} style={styles.action} />}
      {onDismiss && <IconButton glyph={XIcon} label={t('common.close')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, borderRadius: corner.bubble },
  words: { flex: 1, padding: space.sm },
  action: { maxWidth: '40%', paddingHorizontal: space.md },
});
