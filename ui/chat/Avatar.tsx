import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { chatSize } from '../../theme/chat';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';

const TITLE = /^(นางสาว|นาย|นาง|(\S+\.)+)\s*/;
/** A Thai name may start with a vowel that is written before its consonant. */
const FIRST_LETTER = /[^\s"'(เ-ไ]/u;

function initialOf(name: string): string {
  return FIRST_LETTER.exec(name.replace(TITLE, '') || name)?.[0].toUpperCase() ?? '';
}

/** A disc with a name's initial, or with an icon. */
export function Avatar({ of }: { of: string | Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {typeof of === 'string' ? (
        <Text variant="heading" color="accent" allowFontScaling={false}>
          {initialOf(of)}
        </Text>
      ) : (
        <Icon glyph={of} color="accent" filled />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: chatSize.avatar,
    height: chatSize.avatar,
    borderRadius: corner.pill,
    backgroundColor: palette.accentWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
