import { z } from 'zod';

import { endpoint, NoContent } from './endpoint';

const Ascii = z
  .string()
  .max(2000)
  .regex(/^[!-~]+$/);

/** Base64url of this many bytes; browsers differ on the padding. */
const keyOf = (bytes: number) =>
  z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`));

const muted = z.boolean().optional().describe('True when the device shows alerts without a sound.');

export const PushDevice = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('android'), token: Ascii, muted }),
  z.object({
    platform: z.literal('ios'),
    token: z.hex().min(1).max(400).toLowerCase(),
    environment: z
      .enum(['production', 'sandbox'])
      .default('production')
      .describe('Development builds use the sandbox.'),
    muted,
  }),
  z.object({
    platform: z.literal('web'),
    endpoint: Ascii.check(z.url()),
    keys: z.object({ p256dh: keyOf(65), auth: keyOf(16) }),
    muted,
  }),
]);
export type PushDevice = z.infer<typeof PushDevice>;

export const PushObstacle = z
  .enum(['no_device', 'not_set_up', 'refused', 'muted'])
  .describe(
    'No device takes pushes; the server has no credentials for its platform; its push service refused the last one; or it is silenced.',
  );
export type PushObstacle = z.infer<typeof PushObstacle>;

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
  test: endpoint({
    method: 'POST',
    path: '/push/test',
    summary: 'Push a test alert to this device',
    permission: 'member',
    response: z.object({
      alertId: z.string().describe('The push carries it.'),
      outcome: z.enum(['sent', 'no_device', 'not_set_up', 'refused', 'busy']),
    }),
  }),
  unreachable: endpoint({
    method: 'GET',
    path: '/push/unreachable',
    summary: 'The drivers whom an alert would not wake',
    permission: 'dispatcher',
    response: z.array(z.object({ memberId: z.string(), obstacle: PushObstacle })),
  }),
};
