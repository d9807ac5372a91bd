import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type AssignmentsRoutes = Record<never, never>;

export const assignmentsScreens: ScreenGetters<AssignmentsRoutes> = {};
