// One crew's thread, as control sees it.
import { formatPhone } from '@faodoi/core/contract/phone';
import type { Crew } from '@faodoi/core/contract/team';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { use, type ReactNode } from 'react';
import { useChatState } from '../../state/chat/hooks';
import { useNow, useWords } from '../../state/hooks';
import { describeDelay } from '../../state/team/ages';
import { Banner } from '../Banner';
import { DeskContext, useShowPlace } from '../chat/navigation';
import { NotLoaded } from '../chat/NotLoaded';
import { Thread } from '../chat/Thread';
import { ThreadHeader } from '../chat/ThreadHeader';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CallButton, UnitAndPosition } from './CrewFacts';

function UnseenBanner({ since, phone }: { since: string; phone: string }): ReactNode {
  const { t } = useWords();
  const text = describeDelay('unseen', since, useNow(), t);
  return (
    <Banner tone="caution" glyph={EyeSlashIcon} text={text} detail={t('team.unseenAdvice', { phone })} />
  );
}

function CrewThread({ crew }: { crew: Crew }): ReactNode {
  const { t } = useWords();
  const showPlace = useShowPlace();
  const { listBeside } = use(DeskContext);
  const { threadId, fullName, lastLocation } = crew;
  const unseenSince = useChatState(({ threads }) => threads[threadId]?.unseenSince);
  const phone = formatPhone(crew.phone);
  const actions = (
    <>
      {lastLocation && (
        <IconButton
          glyph={MapPinIcon}
          label={t('team.showPosition')}
          onPress={() => showPlace(lastLocation)}
        />
      )}
      <CallButton crew={crew} urged={Boolean(unseenSince)} />
    </>
  );
  return (
    <>
      <ThreadHeader title={fullName} actions={actions}>
        <UnitAndPosition crew={crew} />
        {/* A desk cannot dial, so the number is there to read. */}
        {listBeside && (
          <Text selectable variant="fine">
            {phone}
          </Text>
        )}
      </ThreadHeader>
      <Thread
        threadId={threadId}
        recipient={fullName}
        banner={unseenSince && <UnseenBanner since={unseenSince} phone={phone} />}
      />
    </>
  );
}

export function CrewThreadScreen(): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const crew = useChatState(({ crews }) => crews[threadId]);
  // A saved list may not know of a new crew yet.
  const known = useChatState(({ current }) => current);
  const failure = useChatState(({ listFailure }) => listFailure);
  if (crew?.threadId) return <CrewThread key={threadId} crew={crew} />;
  return (
    <>
      <ThreadHeader title={t('chat.open')} />
      {known ? (
        <EmptyState
          glyph={UsersThreeIcon}
          title={t('team.goneTitle')}
          detail={t('team.goneDetail')}
          action={{ label: t('team.backToList'), onPress: () => router.dismissTo('/crews') }}
        />
      ) : (
        <NotLoaded title={t('chat.notLoaded')} failure={failure} />
      )}
    </>
  );
}
