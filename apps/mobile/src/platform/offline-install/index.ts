/** A phone's app is on the device already. */
export const installForOffline: (onUpdate: (reload: () => void) => void) => void = () => {};
