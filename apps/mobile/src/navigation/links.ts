import { issueIdSchema, tidyName } from '@parliament/minutes';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { z } from 'zod';
import type { Routes, TabRoot, Tabs } from '@/hooks/useAppNavigation';
import { wordingProblem } from '@/store/follows';

// Every tab mounts every screen, so paths are matched against one flat stack and then given a tab.
const screens: PathConfigMap<Routes> = {
  Timeline: { path: 'timeline', alias: [''] },
  Speakers: 'speakers',
  Speaker: 'speaker/:name',
  Keywords: 'keywords',
  // A browser reads `.` and `..` as steps in the path. The added space is trimmed on opening.
  Keyword: { path: 'keyword/:term', stringify: { term: (term) => term.replace(/^\.\.?$/, '$& ') } },
  Archive: 'archive',
  Meeting: 'meeting/:issueId/:speechOrder?',
  Reading: 'reading',
  Summary: 'summary/:issueId',
  Settings: 'settings',
  NotFound: 'not-found',
};

const none = z.unknown().transform(() => undefined);
const meetingParams = z.object({ issueId: issueIdSchema });
const speechOrder = z
  .string()
  .regex(/^\d{1,5}$/)
  .transform(Number);

const DESTINATIONS: { [Name in keyof Routes]: [TabRoot, z.ZodType<Routes[Name]>] } = {
  Timeline: [
    'Timeline',
    z
      .object({ follow: z.string(), show: z.literal('new') })
      .partial()
      .optional()
      .catch(undefined),
  ],
  Speakers: ['Speakers', none],
  Speaker: ['Speakers', z.object({ name: z.string().transform(tidyName).pipe(z.string().min(1).max(60)) })],
  Keywords: ['Keywords', none],
  Keyword: ['Keywords', z.object({ term: z.string().refine((term) => !wordingProblem(term)) })],
  Archive: ['Archive', none],
  Meeting: ['Timeline', meetingParams.extend({ speechOrder: speechOrder.optional() })],
  Reading: ['Timeline', none],
  Summary: ['Timeline', meetingParams],
  Settings: ['Settings', none],
  NotFound: ['Timeline', none],
};

function routeOf(path: string): { name: keyof Routes; params?: object } {
  try {
    const route = getStateFromPath(path, { screens })?.routes[0];
    const name = route?.name as keyof Routes;
    return { name, params: DESTINATIONS[name][1].parse(route?.params) };
  } catch {
    // An unknown path, broken percent-encoding or a bad id.
    return { name: 'NotFound' };
  }
}

export const linking: LinkingOptions<Tabs> = {
  prefixes: [createURL('/'), 'parliament-minutes://'],
  getStateFromPath(path) {
    const route = routeOf(path);
    const [root] = DESTINATIONS[route.name];
    const beneath = route.name === 'Summary' ? [{ name: 'Meeting', params: route.params }] : [];
    const routes = route.name === root ? [route] : [{ name: root }, ...beneath, route];
    return { routes: [{ name: `${root}Tab`, state: { index: routes.length - 1, routes } }] };
  },
  getPathFromState(state) {
    const { name = 'Timeline', params } = findFocusedRoute(state) ?? {};
    // A tab that has just been opened has no stack yet.
    const route = name.endsWith('Tab') ? { name: name.slice(0, -'Tab'.length) } : { name, params };
    return getPathFromState({ routes: [route] }, { screens });
  },
};
