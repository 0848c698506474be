import type {Watched} from '../../services';

export interface Settable<Value> extends Watched<Value> {
  set: (value: Value) => void;
}

export function createSettable<Value>(initial: Value): Settable<Value> {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    current: () => value,
    subscribe(onChange): () => void {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    set(next): void {
      value = next;
      listeners.forEach(onChange => onChange());
    },
  };
}
