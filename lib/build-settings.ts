import { z } from 'zod';

/** The values that differ between builds. app.config.ts reads them from the environment; see docs/phone.md. */
export const buildSettingsSchema = z.object({
  serverUrl: z
    .url({ protocol: /^https$/, error: 'TULAY_SERVER_URL must be an https:// URL' })
    .overwrite((url) => url.replace(/\/+$/, '')),
  feedbackAddress: z.email({ error: 'TULAY_FEEDBACK_ADDRESS must be an email address' }),
  productId: z
    .string({ error: 'TULAY_PRODUCT_ID must be a store product id' })
    .regex(/^[a-z0-9][a-z0-9_.]*$/, 'TULAY_PRODUCT_ID must contain only a-z, 0-9, "_" and "."'),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;
