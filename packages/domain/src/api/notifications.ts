import { z } from 'zod';

import { endpoint, NoContent } from './endpoint';

const Ascii = z
  .string()
  .max(2000)
  .regex(/^[!-~]+$/);

/** Base64url of this many bytes; browsers differ on the padding. */
const keyOf = (bytes: number) =>
  z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`));

export const PushDevice = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('android'), token: Ascii }),
  z.object({
    platform: z.literal('ios'),
    token: z.hex().min(1).max(400).toLowerCase(),
    environment: z
      .enum(['production', 'sandbox'])
      .default('production')
      .describe('Development builds use the sandbox.'),
  }),
  z.object({
    platform: z.literal('web'),
    endpoint: Ascii.check(z.url()),
    keys: z.object({ p256dh: keyOf(65), auth: keyOf(16) }),
  }),
]);
export type PushDevice = z.infer<typeof PushDevice>;

export const pushApi = {
  webKey: endpoint({
    method: 'GET',
    path: '/push/web-key',
    summary: 'The VAPID key that a browser subscribes with',
    permission: 'member',
    response: z.object({ publicKey: z.string() }),
  }),
  register: endpoint({
    method: 'PUT',
    path: '/push/device',
    summary: 'Have alerts pushed to this device until its session ends',
    permission: 'member',
    body: PushDevice,
    response: z.object({
      deliverable: z.boolean().describe('False when the server has no credentials for this platform.'),
    }),
  }),
  unregister: endpoint({
    method: 'DELETE',
    path: '/push/device',
    summary: 'Stop pushing alerts to this device',
    permission: 'member',
    response: NoContent,
  }),
};
