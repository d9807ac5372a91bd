import { type Context, createContext, use } from 'react';

import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${providerName} is missing above this component`);
  return value;
}

export const PlatformContext = createContext<Platform | null>(null);
export const usePlatform = () => useRequiredContext(PlatformContext, 'PlatformContext');

export const ServicesContext = createContext<ServiceContext | null>(null);
export const useServiceContext = () => useRequiredContext(ServicesContext, 'ServicesProvider');
