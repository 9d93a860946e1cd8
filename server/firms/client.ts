// Calls FIRMS. The key is part of every address, so no address and no foreign error object leaves this file.
import { NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { FIRMS_SOURCES, type Satellite } from '@faodoi/core/hotspots/model';
import { utcDate } from '@faodoi/core/hotspots/window';
import { SECOND } from '@faodoi/core/time/units';
import type { Settings } from '../settings';
import { parseAvailability, parseDetections, type FirmsRow } from './parse';
import { FirmsError, type Table } from './table';

export const MAX_DAYS_PER_CALL = 5;
const TIMEOUT = 60 * SECOND;
const QUOTED_CHARACTERS = 80;

/** Whole UTC dates, starting at `from`. */
export interface DateSpan {
  from: number;
  days: number;
}

export interface FirmsClient {
  detections(satellite: Satellite, span: DateSpan): Promise<Table<FirmsRow>>;
  availability(): Promise<Map<string, number>>;
}

export function createFirmsClient(
  { FIRMS_URL, FIRMS_MAP_KEY }: Pick<Settings, 'FIRMS_URL' | 'FIRMS_MAP_KEY'>,
  stopping: AbortSignal,
  timeoutMs: number = TIMEOUT,
): FirmsClient {
  async function download(api: string, path: string): Promise<{ status: number; text: string }> {
    const overdue = new AbortController();
    const timer = setTimeout(() => overdue.abort(), timeoutMs);
    try {
      const response = await fetch(
        `${FIRMS_URL.replace(/\/+$/, '')}/api/${api}/csv/${FIRMS_MAP_KEY}/${path}`,
        {
          signal: AbortSignal.any([stopping, overdue.signal]),
        },
      );
      return { status: response.status, text: await response.text() };
    } catch (error) {
      if (stopping.aborted) throw new FirmsError('The server is stopping');
      if (overdue.signal.aborted) throw new FirmsError('FIRMS did not answer in time');
      const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
      throw new FirmsError(`The connection to FIRMS failed (${cause?.code ?? name})`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function call<Result>(
    api: string,
    path: string,
    parse: (text: string) => Promise<Result>,
  ): Promise<Result> {
    const { status, text } = await download(api, path);
    const refusal = (reason: string): FirmsError => {
      const opening = text.replaceAll(FIRMS_MAP_KEY, '[key]').slice(0, QUOTED_CHARACTERS).trim();
      return new FirmsError(`${reason}: "${opening}"`);
    };
    if (status !== 200) throw refusal(`FIRMS answered ${status}`);
    return parse(text).catch((error: Error) => Promise.reject(refusal(error.message)));
  }

  return {
    detections: (satellite, { from, days }) =>
      call('area', `${FIRMS_SOURCES[satellite]}/${NORTH_BBOX.join(',')}/${days}/${utcDate(from)}`, (text) =>
        parseDetections(text, satellite),
      ),
    availability: () => call('data_availability', 'ALL', parseAvailability),
  };
}
