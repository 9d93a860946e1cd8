import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createServices, ServicesContext } from './services';

/** Draws nothing until saved state is back, so no screen flashes the wrong language, filter or sign-in. */
export function ServicesProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }): ReactNode {
  const [services] = useState(() => createServices(apiUrl));
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void services.restored.then(() => setRestored(true));
  }, [services]);
  useEffect(() => (restored ? services.start() : undefined), [services, restored]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.translator}>{restored && children}</I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
