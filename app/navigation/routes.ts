import type { ComponentType } from 'react';

import { FEATURES } from '@/app/features';

import type { RouteDefinition } from './types';

type AnyRoute = Omit<RouteDefinition<'Main'>, 'component'> & { component: ComponentType };

export const ROUTES = FEATURES.flatMap(({ routes }) => Object.entries<AnyRoute>(routes));
