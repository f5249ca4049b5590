// A phone's app is on the device already, and nothing clears its storage.

export const protectStorage = () => {};

export const installForOffline: (
  isDriver: boolean,
  onUpdate: (reload: () => void) => void,
) => void = () => {};

/** Only a store can update a phone's app. */
export const loadNewestApp = undefined as (() => void) | undefined;
