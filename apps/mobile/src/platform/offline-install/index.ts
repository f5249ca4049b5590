// A phone's app is on the device already, and nothing clears its storage.

export const protectStorage = () => {};

export const installForOffline: (onUpdate: (reload: () => void) => void) => void = () => {};
