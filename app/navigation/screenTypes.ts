import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

/** Maps route names to getters. With inline requires, a screen's module loads when it is first opened. */
export type ScreenGetters<Routes> = {
  [Name in keyof Routes]: () => ComponentType<ScreenProps<Routes[Name]>>;
};

/** The props of the screen registered as `Name`. Params hold ids and dates, never records. */
export type RouteProps<Name extends keyof ReactNavigation.RootParamList> = ScreenProps<
  ReactNavigation.RootParamList[Name]
>;
