import { createMemoryDevice } from '@taxi/client/storage/memory';

type Device = ReturnType<typeof createMemoryDevice>;

/** The recorded phone. `simulation/tsconfig.json` gives it to the app's code as the device's storage. */
// The app's modules are CommonJS, so they load this file a second time.
export const device = ((globalThis as { device?: Device }).device ??= createMemoryDevice());
export const storage = device.open();
