import '@/global.css';
import '@/lib/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '@/components/shared/ThemeProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services';
import { startImport } from '@/stores/importStore';
import { RootContent } from './RootContent';

void preventAutoHideAsync();

/** Grocery data is never cached or refetched in the background, and only the user retries a request. */
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <services.ShareReceiver onShare={(content) => startImport(services, content, 'share')} />
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <RootContent />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
