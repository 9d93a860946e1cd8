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
  /** What the row is set to. It sits beside the title, or under it where there is no room. */
  value?: string;
  valueColor?: ColorName;
  /** Drawn at the row's end: a caret, a tick, a badge. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  glyph,
  color,
  value,
  valueColor,
  trailing,
  ...touch
}: ListRowProps): ReactNode {
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={color ?? 'muted'} />}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text weight="strong" color={color ?? 'heading'} style={styles.wrapping}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color={valueColor} style={styles.wrapping}>
              {value}
            </Text>
          )}
        </View>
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
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  wrapping: { flexShrink: 1 },
});
