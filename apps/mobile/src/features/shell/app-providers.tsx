import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppTheme } from '@/theme/app-theme';

// Most queries read the device's own database, so none waits for a connection or retries unless
// it asks to.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <AppTheme>{children}</AppTheme>
    </QueryClientProvider>
  );
}
