import { z } from 'zod';

/** Whom the privacy notice names, or where the operator's own notice is. */
export const privacySettings = z
  .object({
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    PRIVACY_URL: z
      .url({ protocol: /^https?$/, error: 'must be an address like https://example.com/privacy' })
      .optional(),
  })
  .transform((env) => ({
    operatorName: env.OPERATOR_NAME,
    operatorContact: env.OPERATOR_CONTACT,
    ownNoticeUrl: env.PRIVACY_URL,
  }));
