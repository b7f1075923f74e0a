import type { AlertTarget } from '@parliament/minutes/backend';
import { unreadOf } from '@parliament/minutes/following';
import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes, Tabs } from '@/hooks/useAppNavigation';
import { hasBackend } from '@/services/backend';
import { pushChannel } from '@/services/push-channel';
import { feed } from '@/store/feed';

type Navigation = NavigationContainerRef<Tabs>;

function isOnTimeline(navigation: Navigation, follow: string | undefined): boolean {
  // The focused route belongs to a tab's stack, which the container's type does not know.
  const route = navigation.getCurrentRoute() as { name: string; params?: Routes['Timeline'] } | undefined;
  return route?.name === 'Timeline' && route.params?.follow === follow;
}

async function openAlert(navigation: Navigation, { followId }: AlertTarget): Promise<void> {
  const { follows } = feed.store.getState();
  const target = follows.find(({ id }) => id === followId);
  const hasNews = (): boolean => unreadOf(feed.store.getState().read, target ? [target] : follows).size > 0;

  const refreshed = feed.refresh();
  const params = { follow: target?.id, show: hasNews() ? 'new' : undefined } as const;
  navigation.navigate('TimelineTab', { screen: 'Timeline', params, pop: true });
  if (params.show) return;

  // Late minutes sort low, so the list narrows to what is new once there is any, unless the reader has left.
  const stop = feed.store.subscribe(() => {
    if (!hasNews()) return;
    stop();
    if (isOnTimeline(navigation, target?.id)) navigation.dispatch(CommonActions.setParams({ show: 'new' }));
  });
  await refreshed.finally(stop);
}

/** A tap on a notification opens its follow's timeline. One that launched the app waits for `isReady`. */
export function useAlertTaps(navigation: Navigation, isReady: boolean): void {
  useEffect(() => {
    if (isReady && hasBackend) return pushChannel.onOpen((target) => void openAlert(navigation, target));
  }, [navigation, isReady]);
}
