// Photos between the camera, the gallery, the clipboard or a drop, and the Send button.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { watchPastedPhotos } from '../../../device/photoDrop';
import { pickPhotos, takeInterruptedPhotos, type PhotoSource } from '../../../device/photoPicker';
import { releasePhoto, resizePhoto } from '../../../device/photoResize';
import type { ReadyPhoto } from '../../../device/photoSize';
import { useWords } from '../../../state/hooks';
import type { Trouble } from '../composer/useSend';

const MOST_AT_A_TIME = 10;

export interface PickedPhotos {
  photos: ReadyPhoto[];
  preparing: boolean;
  dragging: boolean;
  pick(source: PhotoSource): Promise<void>;
  remove(photo: ReadyPhoto): void;
}

export function usePickedPhotos(onTrouble: (trouble: Trouble | null) => void): PickedPhotos {
  const { t } = useWords();
  const [photos, setPhotos] = useState<ReadyPhoto[]>([]);
  const [batches, setBatches] = useState(0);
  const [dragging, setDragging] = useState(false);

  const prepare = useCallback(
    async (uris: string[]) => {
      if (uris.length === 0) return;
      const tooMany = uris.length > MOST_AT_A_TIME;
      onTrouble(tooMany ? { text: t('chat.tooManyPhotos', { n: MOST_AT_A_TIME }) } : null);
      setBatches((count) => count + 1);
      // One at a time, for the sake of memory.
      for (const uri of uris.slice(0, MOST_AT_A_TIME)) {
        await resizePhoto(uri).then(
          (photo) => setPhotos((others) => [...others, photo]),
          () => onTrouble({ text: t('errors.photo_unreadable') }),
        );
      }
      setBatches((count) => count - 1);
      uris.forEach(releasePhoto);
    },
    [onTrouble, t],
  );

  useFocusEffect(
    useCallback(() => {
      takeInterruptedPhotos().then(prepare, () => {});
      return watchPastedPhotos({ onPhotos: prepare, onDragging: setDragging });
    }, [prepare]),
  );

  return {
    photos,
    preparing: batches > 0,
    dragging,
    async pick(source) {
      const uris = await pickPhotos(source, MOST_AT_A_TIME).catch(() => null);
      if (uris === 'denied') onTrouble({ text: t('chat.cameraDenied'), inSettings: true });
      else if (uris) await prepare(uris);
      else onTrouble({ text: t(source === 'camera' ? 'chat.cameraUnavailable' : 'errors.photo_unreadable') });
    },
    remove(photo) {
      setPhotos((all) => all.filter((other) => other !== photo));
      releasePhoto(photo.uri);
    },
  };
}
