// All that is known of one detection, in the order that a crew asks: when, how far, how hot, where.
import { SATELLITE_NAMES } from '@faodoi/core/hotspots/model';
import { SEEN_WITHIN_M } from '@faodoi/core/hotspots/nearby';
import { roundKind, roundOf } from '@faodoi/core/hotspots/rounds';
import { hotspotText } from '@faodoi/core/hotspots/shareText';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatAge } from '@faodoi/core/time/age';
import { formatTime } from '@faodoi/core/time/format';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import type { Reading } from '../../state/map/reading';
import { useAreas } from '../../state/map/useAreas';
import type { Found } from '../../state/map/useSelection';
import { WHOLE_LENS } from '../../state/map/view';
import { Button } from '../Button';
import { SendHotspotAction } from '../chat/SendHotspotAction';
import { Icon } from '../Icon';
import { useShareText } from '../map/useShareText';
import { joinParts, satelliteNames, wholeDistance } from '../map/wording';
import { Text } from '../Text';
import { Coordinates } from './Coordinates';
import { Distance, Fact } from './Facts';
import { Readings } from './Readings';

export function HotspotFacts({ hotspot, sightings, reading }: Found & { reading: Reading }): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const share = useShareText();
  const areas = useAreas().data ?? null;
  const write = (link?: string): string => hotspotText({ hotspot, areas, link }, words);
  const distance = wholeDistance(SEEN_WITHIN_M, t);
  const repeated = sightings.detections > 1;
  const round = t(`hotspot.round.${roundKind(roundOf(hotspot.time))}`);
  const pass = joinParts([
    formatTime(hotspot.time, 'dateTime', language),
    t(`map.dayNight.${hotspot.dayNight}`),
    SATELLITE_NAMES[hotspot.satellite],
  ]);
  return (
    <>
      <Fact
        icon={<Icon glyph={ClockIcon} color="muted" />}
        title={joinParts([formatAge(reading.now - hotspot.time, t), round])}
        detail={pass}
      />
      <Distance to={hotspot} />
      <Readings hotspot={hotspot} />
      <Coordinates place={hotspot} />
      <SendHotspotAction text={write()} place={hotspot} />
      <Button
        glyph={ShareNetworkIcon}
        label={t('hotspot.share')}
        onPress={() => share({ filter: reading.query, lens: WHOLE_LENS, hotspotId: hotspot.id }, write)}
      />
      <Fact
        icon={<Icon glyph={FireIcon} color="muted" />}
        title={t(repeated ? 'hotspot.seen' : 'hotspot.seenOnce', {
          n: formatCount(sightings.detections),
          distance,
        })}
        detail={
          repeated
            ? t('hotspot.seenBy', {
                count: sightings.rounds,
                satellites: satelliteNames(sightings.satellites),
              })
            : undefined
        }
      />
      <Text variant="note">
        {t('hotspot.note')} {t('hotspot.pixel', { scan: hotspot.scan, track: hotspot.track })}
      </Text>
    </>
  );
}
