import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import Loading from '@/components/Loading';
import { useIsOnline } from '@/store/network';

type Screens = typeof import('./heavy-screens');

const useScreens = create<Partial<Screens>>(() => ({}));

const load = async (): Promise<void> => useScreens.setState({ ...(await import('./heavy-screens')) });

/** Fetches a third of the script after the first screen, in time for offline use. Tried again on reconnecting. */
export function usePreloadedScreens(): void {
  const isOnline = useIsOnline();
  useEffect(() => void load().catch(() => {}), [isOnline]);
}

function deferred(name: keyof Screens): ComponentType<object> {
  return function DeferredScreen(props): ReactElement {
    const Loaded = useScreens((screens) => screens[name]) as ComponentType<object> | undefined;
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}

export const ArchiveScreen = deferred('ArchiveScreen');
export const KeywordScreen = deferred('KeywordScreen');
export const KeywordsScreen = deferred('KeywordsScreen');
