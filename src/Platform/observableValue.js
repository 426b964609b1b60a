/** A value whose listeners are called only when it changes. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  function setValue(nextValue) {
    if (nextValue !== value) {
      value = nextValue;
      [...listeners].forEach(listener => listener(nextValue));
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return { getValue: () => value, setValue, subscribe };
}
