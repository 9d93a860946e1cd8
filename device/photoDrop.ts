export interface DropListeners {
  onPhotos(uris: string[]): void;
  /** Whether files are being dragged over the window. */
  onDragging(dragging: boolean): void;
}

/** Reports pasted and dropped files. A phone's text box takes only text, so there are none. */
export function watchPastedPhotos(_listeners: DropListeners): () => void {
  return () => {};
}
