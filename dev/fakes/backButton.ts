import type {BackButton} from '../../services';

export interface FakeBackButton extends BackButton {
  /** Goes to the latest interceptor, as on Android. Returns whether there was one. */
  press: () => boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const interceptors = new Set<() => void>();
  return {
    intercept(onPress): () => void {
      interceptors.add(onPress);
      return () => interceptors.delete(onPress);
    },
    press(): boolean {
      const latest = [...interceptors].pop();
      latest?.();
      return latest !== undefined;
    },
  };
}
