import { QueryClient } from '@tanstack/react-query';

// Everything is on the device: being offline must pause nothing, and asking twice changes nothing.
const local = { networkMode: 'always', retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...local, refetchOnWindowFocus: false }, mutations: local },
});
