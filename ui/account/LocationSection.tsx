import type { LocationReport } from '@faodoi/core/contract/accounts';
import { formatDegrees } from '@faodoi/core/coordinates/format';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatAge } from '@faodoi/core/time/age';
import { formatTime } from '@faodoi/core/time/format';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useNow, useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Button } from '../Button';
import { Section } from '../Section';
import { Text } from '../Text';
import { LocationBanner } from './LocationBanner';

function LastReport({ report }: { report: LocationReport }): ReactNode {
  const { t, language } = useWords();
  const { capturedAt, accuracyM } = report;
  const accuracy =
    accuracyM === null ? [] : [t('account.accuracy', { metres: formatCount(Math.ceil(accuracyM)) })];
  return (
    <View>
      <Text variant="heading">{formatTime(capturedAt, 'dateTime', language)}</Text>
      <Text>{formatAge(useNow() - Date.parse(capturedAt), t)}</Text>
      <Text variant="note" selectable>
        {[formatDegrees(report), ...accuracy].join(' · ')}
      </Text>
    </View>
  );
}

export function LocationSection({ lastLocation }: { lastLocation: LocationReport | null }): ReactNode {
  const { t } = useWords();
  const { location } = useServices().session;
  const { sending } = useStore(location);
  return (
    <Section label={t('account.lastLocation')}>
      {lastLocation ? (
        <LastReport report={lastLocation} />
      ) : (
        <Text color="muted">{t('account.noLocationYet')}</Text>
      )}
      <LocationBanner inProfile />
      <Button
        kind="main"
        glyph={MapPinIcon}
        label={t(sending ? 'account.sendingLocation' : 'account.sendLocation')}
        busy={sending}
        onPress={() => void location.send('manual')}
      />
    </Section>
  );
}
