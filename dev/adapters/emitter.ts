import type { Unsubscribe } from '@/services/device/types';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value): void => listeners.forEach((listener) => listener(value)),
    addListener(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
