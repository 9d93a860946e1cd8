// Sends the member's position to control: once at login, and otherwise only for their own tap.
import { ApiError } from '@faodoi/core/api/ApiError';
import { locationReportSchema, type NewLocation } from '@faodoi/core/contract/accounts';
import { MINUTE } from '@faodoi/core/time/units';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { Fix } from '../../device/location';
import type { BaseServices } from '../baseServices';
import type { SavedSignIn } from './savedSignIn';

/** After this long the crew may have moved on, so Retry takes a new fix. */
const RESEND_LIMIT_MS = 2 * MINUTE;

type Reason = NewLocation['reason'];

interface Report {
  id: string;
  fix: Fix;
}

export type LocationProblem =
  { cause: 'denied' | 'unavailable' } | { cause: 'request'; error: unknown; report?: Report };

export interface ReporterState {
  sending: boolean;
  problem: LocationProblem | null;
}

export interface LocationReporter extends StoreApi<ReporterState> {
  send(reason: Reason): Promise<void>;
  /** A report that may have arrived goes again under the same id, so that it is stored once. */
  retry(): Promise<void>;
  /** Moves the member's pin to a fix that they have just sent in chat. That message shows its own status. */
  share(fix: Fix): Promise<void>;
  dismiss(): void;
}

const IDLE: ReporterState = { sending: false, problem: null };

/** Both times are the device's, so the age is right however wrong its clock is. */
const ageOf = (fix: Fix): number => Math.max(0, Math.round(Date.now() - fix.capturedAt));

export function createLocationReporter(
  { api, position, toasts, translator }: BaseServices,
  saved: SavedSignIn,
): LocationReporter {
  const store = createStore(() => IDLE);
  let lastReason: Reason = 'manual';
  let attempt = new AbortController();

  function cancel(): void {
    attempt.abort();
    attempt = new AbortController();
    store.setState(IDLE);
  }

  // A fix can take 15 seconds. It must not go out as the next user's, or after consent is withdrawn.
  saved.store.subscribe(({ token, profile }, before) => {
    if (token !== before.token || profile?.locationConsent !== before.profile?.locationConsent) cancel();
  });

  async function post({ id, fix }: Report, reason: Reason, signal: AbortSignal): Promise<void> {
    const capturedAt = new Date(fix.capturedAt).toISOString();
    const data: NewLocation = { ...fix, id, reason, capturedAt, ageMs: ageOf(fix) };
    const lastLocation = await api.json(locationReportSchema, {
      method: 'POST',
      url: '/locations',
      data,
      signal,
    });
    const { profile } = saved.store.getState();
    if (profile && !signal.aborted) await saved.change({ profile: { ...profile, lastLocation } });
  }

  async function deliver(
    reason: Reason,
    signal: AbortSignal,
    report?: Report,
  ): Promise<LocationProblem | null> {
    if (!saved.store.getState().profile?.locationConsent) {
      return { cause: 'request', error: new ApiError('consent_required') };
    }
    if (!report) {
      const result = await position.locate();
      if (result.outcome !== 'found') return { cause: result.outcome };
      report = { id: randomUUID(), fix: result.fix };
    }
    return post(report, reason, signal).then(
      () => null,
      (error: unknown) => ({ cause: 'request', error, report }),
    );
  }

  async function send(reason: Reason, report?: Report): Promise<void> {
    cancel();
    const { signal } = attempt;
    lastReason = reason;
    store.setState({ sending: true });
    const problem = await deliver(reason, signal, report);
    if (signal.aborted) return;
    store.setState({ sending: false, problem });
    if (!problem) toasts.show(translator.t('account.locationSent'));
  }

  return {
    ...store,
    send,
    retry() {
      const { problem } = store.getState();
      const report = problem?.cause === 'request' ? problem.report : undefined;
      return report && ageOf(report.fix) <= RESEND_LIMIT_MS ? send(lastReason, report) : send('manual');
    },
    async share(fix) {
      const problem = await deliver('manual', attempt.signal, { id: randomUUID(), fix });
      if (!problem) store.setState({ problem });
    },
    dismiss: cancel,
  };
}
