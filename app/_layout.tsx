import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { apiAddress } from '../device/apiAddress';
import { ServicesProvider } from '../state/ServicesProvider';
import { AppShell } from '../ui/shell/AppShell';
import { UnsafeAddressScreen } from '../ui/shell/Fallbacks';

export { CrashScreen as ErrorBoundary } from '../ui/shell/Fallbacks';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const apiUrl = apiAddress();
  if (!apiUrl) return <UnsafeAddressScreen />;
  return (
    <ServicesProvider apiUrl={apiUrl}>
      <AppShell />
    </ServicesProvider>
  );
}
