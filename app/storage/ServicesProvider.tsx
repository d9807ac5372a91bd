import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { createQueryClient, invalidateTopics, ServicesContext } from '@/hooks/core';
import { startChangeTracking } from '@/services/backup/status';
import type { ServiceContext } from '@/services/context';

export function ServicesProvider({ context, children }: PropsWithChildren<{ context: ServiceContext }>) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = context.changes.subscribe((topics) => void invalidateTopics(queryClient, topics));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [context, queryClient]);

  useEffect(() => startChangeTracking(context), [context]);

  return (
    <ServicesContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
