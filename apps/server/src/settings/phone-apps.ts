import { Code, CODE_LENGTH } from '@taxi/domain/common/fields';
import { z } from 'zod';

const fingerprints = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[0-9A-F]{2}(:?[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, such as 14:6D:…:E5'),
    ),
  )
  .transform((all) => all.map((one) => one.replaceAll(':', '').replace(/..(?!$)/g, '$&:')));

/** What the phone apps and their stores need from the server, apart from push. */
export const phoneAppSettings = z
  .object({
    IOS_APP_ID: z
      .string()
      .regex(
        /^[A-Z0-9]{10}\.[\w.-]+$/,
        'must be the team id and the bundle id, such as A1B2C3D4E5.com.example.taxi',
      )
      .optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    ANDROID_APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be a package name, such as com.example.taxi')
      .optional(),
    ANDROID_CERT_SHA256: fingerprints.optional(),
    REVIEW_CODE: Code.pipe(
      z.string().regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `must be ${CODE_LENGTH} letters and digits`),
    ).optional(),
  })
  .superRefine((env, context) => {
    const pair = ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256'] as const;
    const [given, missing] = [pair.find((name) => env[name]), pair.find((name) => !env[name])];
    if (given && missing)
      context.addIssue({ code: 'custom', path: [missing], message: `is needed with ${given}` });
  })
  .transform(({ APNS_TEAM_ID: team, APNS_BUNDLE_ID: bundle, ...env }) => ({
    iosAppId: env.IOS_APP_ID ?? (team && bundle && `${team}.${bundle}`),
    android: env.ANDROID_APP_ID && { packageName: env.ANDROID_APP_ID, fingerprints: env.ANDROID_CERT_SHA256 },
    reviewCode: env.REVIEW_CODE,
  }));
