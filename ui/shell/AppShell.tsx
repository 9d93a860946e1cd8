// What surrounds every screen: fonts, the colour scheme, the navigator and toasts.
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { applyAppearance } from '../../device/appearance';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { palettes, SchemeContext } from '../../theme';
import { fontFiles } from '../../theme/fonts';
import { SignOutNavigation } from '../account/SignOutNavigation';
import { NoticeNavigation } from '../chat/NoticeNavigation';
import { ToastHost } from './ToastHost';

export function AppShell(): ReactNode {
  const { language } = useWords();
  const chosenTheme = useStore(useServices().preferences, ({ theme }) => theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosenTheme === 'device' ? deviceScheme : chosenTheme;
  const { ground } = palettes[scheme];

  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps a font in when it arrives, so the first dots need not wait for one.
  const ready = Platform.OS === 'web' || fontsLoaded || fontError !== null;

  useEffect(() => applyAppearance({ scheme, ground, language }), [scheme, ground, language]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
        <ToastHost />
        <SignOutNavigation />
        <NoticeNavigation />
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
