export type Unsubscribe = () => void;

/** A list of handlers. `emit` resolves when all of them have. */
export function createSignal<Value = void>() {
  const handlers = new Set<(value: Value) => unknown>();
  return {
    on(handler: (value: Value) => unknown): Unsubscribe {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: async (value: Value) => void (await Promise.all([...handlers].map((handler) => handler(value)))),
  };
}
