// The contact is free text in the server's settings. It can be tapped where we can tell what it is.
import { toArabicDigits } from '@faodoi/core/i18n/digits';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { dial, openPage, writeEmail } from '../../device/links';
import { useWords } from '../../state/hooks';
import { useStatus } from '../../state/map/useStatus';
import { Loading } from '../EmptyState';
import { FailureBanner } from '../FailureBanner';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Text } from '../Text';
import { useCopy } from '../useCopy';

const CHANNELS = [
  { pattern: /^https?:\/\/\S+$/i, glyph: ArrowSquareOutIcon, open: openPage },
  { pattern: /^[^\s@]+@[^\s@]+$/, glyph: EnvelopeSimpleIcon, open: writeEmail },
  { pattern: /^\+?[\d\s()-]{4,}$/, glyph: PhoneIcon, open: dial },
];

export function Support(): ReactNode {
  const { t } = useWords();
  const { data: status, error, refetch } = useStatus();
  const copy = useCopy();

  if (!status?.supportContact) {
    return (
      <Section label={t('about.supportLabel')}>
        {status && <Text>{t('about.noSupport')}</Text>}
        {!status && (error ? <FailureBanner error={error} onRetry={refetch} /> : <Loading />)}
      </Section>
    );
  }

  const contact = toArabicDigits(status.supportContact);
  const { glyph, open } = CHANNELS.find(({ pattern }) => pattern.test(contact)) ?? {
    glyph: CopyIcon,
    open: copy,
  };
  return (
    <Section rows label={t('about.supportLabel')}>
      <ListRow
        title={contact}
        glyph={glyph}
        color="accent"
        onPress={() => open(contact).catch(() => copy(contact))}
      />
    </Section>
  );
}
