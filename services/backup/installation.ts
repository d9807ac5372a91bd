import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';

/** The first parameter of the services that also run on a recovery screen, where `context` is null. */
export interface Installation {
  platform: Platform;
  context: ServiceContext | null;
}
