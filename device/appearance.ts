import { setBackgroundColorAsync } from 'expo-system-ui';

export interface SystemAppearance {
  scheme: 'light' | 'dark';
  ground: string;
  language: string;
}

/** Tells the system how to paint what lies behind and around the app. */
export function applyAppearance({ ground }: SystemAppearance): void {
  void setBackgroundColorAsync(ground);
}
