// Sends a hotspot to one crew. Choosing and sending are two taps, because an order cannot be taken back.
import type { Crew } from '@faodoi/core/contract/team';
import { formatDistance } from '@faodoi/core/coordinates/format';
import { distanceM, type LatLon } from '@faodoi/core/coordinates/geometry';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useChatState } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { nearestCrews } from '../../state/team/roster';
import { space, themedStyles } from '../../theme';
import { Card, Hairline } from '../Card';
import { MessageBox } from '../chat/composer/MessageBox';
import { TroubleBanner } from '../chat/composer/TroubleBanner';
import { useSend, type Trouble } from '../chat/composer/useSend';
import { useOpenThread } from '../chat/navigation';
import { Sheet } from '../chat/Sheet';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UnitAndPosition } from './CrewFacts';
import { NoCrews } from './NoCrews';

interface CrewPickerProps {
  text: string;
  place: LatLon;
  onClose: () => void;
}

export function CrewPicker({ text, place, onClose }: CrewPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const send = useSend();
  const openThread = useOpenThread();
  const crews = useChatState((state) => state.crews);
  const listed = useChatState((state) => state.listed);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Crew>();
  const [order, setOrder] = useState('');
  const [sending, setSending] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const nearest = useMemo(() => nearestCrews(crews, place, query), [crews, place, query]);

  async function sendToChosen(): Promise<void> {
    if (!chosen) return setTrouble({ text: t('team.chooseFirst') });
    setSending(true);
    const problem = await send(chosen.threadId, { text: `${order.trim()}\n\n${text}` });
    setSending(false);
    if (problem) return setTrouble(problem);
    onClose();
    openThread(chosen.threadId);
  }

  function renderCrew({ item: crew }: { item: Crew }): ReactElement {
    const isChosen = crew.threadId === chosen?.threadId;
    const choose = (): void => {
      setChosen(crew);
      setTrouble(null);
    };
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={choose}
        style={[styles.row, isChosen && styles.chosen]}
      >
        <Icon
          glyph={isChosen ? CheckCircleIcon : CircleIcon}
          color={isChosen ? 'accent' : 'muted'}
          filled={isChosen}
        />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text weight="strong" color="heading" numberOfLines={2} style={styles.fill}>
              {crew.fullName}
            </Text>
            <Text variant="label">
              {crew.lastLocation ? formatDistance(distanceM(crew.lastLocation, place), t) : '–'}
            </Text>
          </View>
          <UnitAndPosition crew={crew} />
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={chosen ? t('team.sendTo', { name: chosen.fullName }) : t('chat.sendToCrew')}
      onClose={onClose}
    >
      <View style={styles.body}>
        <SearchField label={t('team.search')} value={query} onChangeText={setQuery} />
        <Text variant="note">{t('team.nearestFirst')}</Text>
        <Card flush role="radiogroup" aria-label={t('team.crews')} style={styles.fill}>
          <FlatList
            data={nearest}
            keyExtractor={({ threadId }) => threadId}
            renderItem={renderCrew}
            ItemSeparatorComponent={Hairline}
            ListEmptyComponent={<NoCrews listed={listed} query={query} />}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        </Card>
      </View>
      <TroubleBanner trouble={trouble} onDismiss={() => setTrouble(null)} />
      <MessageBox
        optional
        label={t('team.note')}
        sendLabel={t('chat.send')}
        value={order}
        busy={sending}
        onChange={setOrder}
        onSend={sendToChosen}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  chosen: { backgroundColor: palette.accentWash },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
