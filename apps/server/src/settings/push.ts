import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { allowedHostsSetting } from '../outbound/destination-guard';

/** A setting that names a file, read at start so that a wrong one stops the server and not a push. */
function fileSetting<Content>(expected: string, parse: (text: string) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of ${expected}, and ${path} is not`);
      return undefined;
    }
  });
}

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
  token_uri: z.url(),
});

const appleKey = z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'ec');

const APNS_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

/** Turns the environment into the push credentials. A service that is not set up is left out. */
export const pushSettings = z
  .object({
    FCM_SERVICE_ACCOUNT_FILE: fileSetting("a Firebase service account's JSON key", (text) =>
      serviceAccount.parse(JSON.parse(text)),
    ).optional(),
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
    APNS_KEY_FILE: fileSetting("Apple's .p8 key", (text) => appleKey.parse(text)).optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_URL: z.url().default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: z.url().default('https://api.sandbox.push.apple.com'),
    WEB_PUSH_CONTACT: z
      .url({ protocol: /^(https|mailto)$/, error: 'must be an https: or mailto: address' })
      .optional(),
    WEB_PUSH_ALLOW_HOSTS: allowedHostsSetting,
  })
  .superRefine((env, context) => {
    const given = APNS_SETTINGS.find((name) => env[name]);
    const missing = APNS_SETTINGS.find((name) => !env[name]);
    if (given && missing)
      context.addIssue({ code: 'custom', path: [missing], message: `is needed with ${given}` });
  })
  .transform((env) => {
    const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = env;
    const urls = { production: env.APNS_URL, sandbox: env.APNS_SANDBOX_URL };
    return {
      fcm: env.FCM_SERVICE_ACCOUNT_FILE && { account: env.FCM_SERVICE_ACCOUNT_FILE, url: env.FCM_URL },
      apns: key && keyId && teamId && bundleId ? { key, keyId, teamId, bundleId, urls } : undefined,
      web: { contact: env.WEB_PUSH_CONTACT, allowedHosts: env.WEB_PUSH_ALLOW_HOSTS },
    };
  });

export type PushConfig = z.output<typeof pushSettings>;
export type FcmConfig = NonNullable<PushConfig['fcm']>;
export type ApnsConfig = NonNullable<PushConfig['apns']>;
