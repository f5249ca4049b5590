import { useState } from 'react';

function makeMutable<Value>(initial: Value) {
  const shared = {
    value: initial,
    get: () => shared.value,
    set(next: Value | ((value: Value) => Value)) {
      shared.value = next instanceof Function ? next(shared.value) : next;
    },
    modify: (change?: (value: Value) => Value) => change && shared.set(change),
  };
  return shared;
}

/** What Reanimated's own mock leaves out, and the real bottom sheet needs. */
export const sharedValues = {
  makeMutable,
  useSharedValue: <Value>(initial: Value) => useState(() => makeMutable(initial))[0],
};
