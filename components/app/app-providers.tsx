import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_SOURCES } from '@/components/ui/fonts';
import { AppDataContext, openAppData } from '@/hooks/use-app-data';
import { ServicesContext, useServices } from '@/hooks/use-services';
import { createI18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { getInterfaceLanguage } from '@/lib/settings';

import { RecoveryScreen } from './recovery-screen';
import { SettingsScope } from './settings-scope';

export interface AppProvidersProps {
  services: Services;
  /** Called when the first screen can be drawn. */
  onReady?(): void;
  children: ReactNode;
}

/** Queries read local databases: they run offline, and stay fresh until a write invalidates them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function AppDataGate({ onReady, children }: Omit<AppProvidersProps, 'services'>): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const appData = useQuery({
    queryKey: ['app-data'],
    queryFn: () => openAppData(services),
    structuralSharing: false,
  });
  const isReady = (areFontsLoaded || fontError !== null) && appData.isFetched;
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  if (!appData.data) {
    return (
      <RecoveryScreen
        error={appData.error}
        isRetrying={appData.isFetching}
        onRetry={() => void appData.refetch()}
      />
    );
  }
  return (
    <AppDataContext.Provider value={appData.data}>
      <SettingsScope>{children}</SettingsScope>
    </AppDataContext.Provider>
  );
}

export function AppProviders({ services, ...gateProps }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n(getInterfaceLanguage(services.device.getLanguageCode())));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <AppDataGate {...gateProps} />
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
