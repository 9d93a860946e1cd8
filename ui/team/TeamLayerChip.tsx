import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { corner, size, space } from '../../theme';
import { DeskContext } from '../chat/navigation';
import { Glass } from '../Glass';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Says that the crews are on the map, and takes them off it. */
export function TeamLayerChip(): ReactNode {
  const { t } = useWords();
  const { chat } = useServices();
  const shown = useStore(chat, ({ teamOnMap }) => teamOnMap);
  if (use(DeskContext).mapBeside || !shown) return null;
  return (
    <Touchable
      aria-label={t('team.hideLayer')}
      onPress={() => chat.setState({ teamOnMap: false })}
      style={styles.target}
    >
      <Glass style={styles.chip}>
        <Icon glyph={UsersThreeIcon} size="sm" color="accent" filled />
        <Text variant="label">{t('team.crews')}</Text>
        <Icon glyph={XIcon} size="sm" />
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center' },
  chip: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
