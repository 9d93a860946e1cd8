// The operator's screens. The thread's route sits between the list and the map, so changing the thread, or the
// window's width, remounts nothing around it.
import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { size, themedStyles } from '../../theme';
import { chatSize } from '../../theme/chat';
import { RequireRole } from '../account/RequireRole';
import { DeskContext } from '../chat/navigation';
import { SignedInChat } from '../chat/SignedInChat';
import { MapScreen } from '../map/MapScreen';
import { ScreenGround } from '../Screen';
import { useIsWide } from '../useIsWide';
import { TeamList } from './TeamList';

function Columns(): ReactNode {
  const styles = useStyles();
  const listBeside = useIsWide();
  const mapBeside = useWindowDimensions().width >= chatSize.deskMapFrom;
  const desk = useMemo(() => ({ listBeside, mapBeside }), [listBeside, mapBeside]);
  return (
    <DeskContext value={desk}>
      <ScreenGround>
        <View style={styles.columns}>
          {listBeside && (
            <View style={styles.list}>
              <TeamList />
            </View>
          )}
          <View style={mapBeside ? styles.thread : styles.rest}>
            <Stack
              screenOptions={{
                headerShown: false,
                animation: listBeside ? 'none' : 'default',
                contentStyle: styles.ground,
              }}
            />
          </View>
          {mapBeside && (
            <View style={styles.rest}>
              <MapScreen embedded />
            </View>
          )}
        </View>
      </ScreenGround>
    </DeskContext>
  );
}

const COLUMNS = <Columns />;

export function Desk(): ReactNode {
  return (
    <RequireRole role="control">
      <SignedInChat control={COLUMNS} />
    </RequireRole>
  );
}

const useStyles = themedStyles((palette) => {
  const edge = { borderRightWidth: size.hairline, borderRightColor: palette.hairline };
  return {
    columns: { flex: 1, flexDirection: 'row' },
    list: { ...edge, ...chatSize.deskList },
    thread: { ...edge, ...chatSize.deskThread },
    rest: { flex: 1, overflow: 'hidden' },
    ground: { backgroundColor: palette.ground },
  };
});
