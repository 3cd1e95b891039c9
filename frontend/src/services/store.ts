/** An observable value, in the shape that `useSyncExternalStore` takes. */
export type Store<Value> = {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
};

export function createStore<Value>(initialValue: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
