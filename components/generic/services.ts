import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import type {Services} from '../../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside App.');
  }
  return services;
}

export function useIsOnline(): boolean {
  const {online} = useServices();
  return useSyncExternalStore(online.subscribe, online.current);
}

export function useIsInForeground(): boolean {
  const {inForeground} = useServices();
  return useSyncExternalStore(inForeground.subscribe, inForeground.current);
}

/** While `enabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(enabled: boolean, onPress: () => void): void {
  const {backButton} = useServices();
  useEffect(
    () => (enabled ? backButton.intercept(onPress) : undefined),
    [backButton, enabled, onPress],
  );
}
