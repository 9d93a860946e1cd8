import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';

export const fontFiles = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
};
