// The whole window takes the drop: one that missed would make the browser leave the app for the file.
import type { DropListeners } from './photoDrop';

export function watchPastedPhotos({ onPhotos, onDragging }: DropListeners): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };

  function take(event: Event, data: DataTransfer | null): void {
    onDragging(false);
    if (!data?.files.length) return;
    event.preventDefault();
    onPhotos(Array.from(data.files, (file) => URL.createObjectURL(file)));
  }
  function onPaste(event: ClipboardEvent): void {
    // Spreadsheets and word processors offer a picture of the copied text beside the text itself.
    const isText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.getData(type));
    if (!isText) take(event, event.clipboardData);
  }
  function onDragOver(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onDragging(true);
  }

  window.addEventListener('paste', onPaste, options);
  window.addEventListener('dragover', onDragOver, options);
  window.addEventListener('dragleave', ({ relatedTarget }) => !relatedTarget && onDragging(false), options);
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  return () => watching.abort();
}
