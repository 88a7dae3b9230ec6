import { createEmitter, type Emitter } from './emitter';

interface ReplayEmitter<Value> extends Emitter<Value> {
  discardPending: () => void;
}

/** Keeps the last value that had no listener, and delivers it to the next one that subscribes. */
export function createReplayEmitter<Value extends object>(): ReplayEmitter<Value> {
  const emitter = createEmitter<Value>();
  let pendingValue: Value | null = null;

  function discardPending(): void {
    pendingValue = null;
  }

  return {
    discardPending,
    emit(value) {
      pendingValue = value;
      emitter.emit(value);
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe((value) => {
        discardPending();
        listener(value);
      });
      if (pendingValue) emitter.emit(pendingValue);
      return unsubscribe;
    },
  };
}
