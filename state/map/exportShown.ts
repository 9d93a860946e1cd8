import { exportChunks, exportTo, type ExportFormat } from '@faodoi/core/hotspots/export';
import { applyLens } from '@faodoi/core/hotspots/select';
import { bangkokClock } from '@faodoi/core/time/format';
import { runSliced } from '@faodoi/core/slices';
import { shareFile } from '../../device/share';
import type { Reading } from './reading';

/** Writes the hotspots on the map to a file, named for its area and load time, and hands it over. */
export async function exportShown({ scene, lens, verdict }: Reading, format: ExportFormat): Promise<void> {
  if (!scene?.places || verdict.loadedAt === null) throw new Error('Nothing is loaded to export');
  const { columns, places, answers, query } = scene;
  const rows = await runSliced(applyLens(columns, scene.rows, lens));
  const chunks = exportChunks(
    format,
    columns,
    rows,
    places,
    answers.map(({ freshness }) => freshness),
  );
  const loaded = bangkokClock(verdict.loadedAt).format('YYYY-MM-DD-HHmm');
  await shareFile({
    name: `hotspots-${query.areaId ?? 'north'}-${loaded}.${format.extension}`,
    mimeType: format.mediaType,
    fill: (write) => runSliced(exportTo(chunks, write)),
  });
}
