import type { ComponentType } from 'react';

import type { RootScreenProps, RouteName } from './routeTypes';

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<RootScreenProps<Name>>;
  /** Forms are modals: they slide up and have a close button. */
  isModal?: boolean;
  /** The deep link's path pattern, such as `events/:eventId`. */
  path?: string;
}

export type ScreenDefinitions = { [Name in RouteName]?: ScreenDefinition<Name> };
