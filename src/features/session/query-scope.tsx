import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

/** The data is local: it changes only through this app, and a failed read would fail again. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // A finished mutation keeps its variables, which can hold a password.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Gives its children a query cache that is dropped when it unmounts. */
export function QueryScope({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  // Children unsubscribe after this cleanup, which starts timers that would retain their data.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
