// A phone's app is on the device already, and nothing clears its storage.

export const protectStorage = () => {};

export const installForOffline: (
  isDriver: boolean,
  onUpdate: (reload: () => void) => void,
) => void = () => {};
