import type { NewMessage } from '@faodoi/core/chat/types';

export type ReadyPhoto = NonNullable<NewMessage['photo']>;

export interface Size {
  width: number;
  height: number;
}

/** Keeps the shape, and never enlarges. */
export function shrinkToFit({ width, height }: Size, mostWidth: number, mostHeight = mostWidth): Size {
  const scale = Math.min(1, mostWidth / width, mostHeight / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
