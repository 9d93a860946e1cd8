import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type ColorName } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  glyph?: Glyph;
  color?: ColorName;
  /** Drawn at the row's end: a value, a caret, a badge. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, glyph, color, trailing, ...touch }: ListRowProps): ReactNode {
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={color ?? 'muted'} />}
      <View style={styles.words}>
        <Text weight="strong" color={color ?? 'heading'}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="note">{detail}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!touch.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touch} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
