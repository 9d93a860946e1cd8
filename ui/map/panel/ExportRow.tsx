import type { ExportFormat } from '@faodoi/core/hotspots/export';
import { useMutation } from '@tanstack/react-query';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWords } from '../../../state/hooks';
import { exportShown } from '../../../state/map/exportShown';
import type { Reading } from '../../../state/map/reading';
import { useServices } from '../../../state/services';
import { usePalette } from '../../../theme';
import { ListRow } from '../../ListRow';

interface ExportRowProps {
  reading: Reading;
  format: ExportFormat;
  title: string;
  detail: string;
}

export function ExportRow({ reading, format, ...texts }: ExportRowProps): ReactNode {
  const { t } = useWords();
  const { toasts } = useServices();
  const { accent } = usePalette();
  const { mutate, isPending } = useMutation({
    // One at a time: an export clears away the file of the one before.
    scope: { id: 'export' },
    mutationFn: (shown: Reading) => exportShown(shown, format),
    onError: () => toasts.show(t('panel.exportFailed')),
  });
  return (
    <ListRow
      {...texts}
      glyph={DownloadSimpleIcon}
      // A file with no rows would read as "no fires" to whoever opens it.
      disabled={!reading.scene?.places || reading.count === null}
      aria-busy={isPending}
      onPress={() => isPending || mutate(reading)}
      trailing={isPending && <ActivityIndicator aria-hidden color={accent} />}
    />
  );
}
