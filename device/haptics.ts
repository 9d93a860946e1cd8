import { selectionAsync } from 'expo-haptics';

export function feelChoice(): void {
  // A phone with no motor rejects, and the choice stands all the same.
  selectionAsync().catch(() => {});
}
