import { z } from 'zod';

import { buildSettingsSchema } from '../lib/build-settings';

/** Reserved names that reach nobody. A debug build uses them for the variables that are not set. */
export const EXAMPLE_ENVIRONMENT = {
  TULAY_SERVER_URL: 'https://tulay.invalid',
  TULAY_FEEDBACK_ADDRESS: 'feedback@tulay.invalid',
  TULAY_PRODUCT_ID: 'remove_ads',
  TULAY_APP_ID: 'com.example.tulay',
};

const environmentSchema = buildSettingsSchema.extend({
  appId: z
    .string({ error: 'TULAY_APP_ID must be the Android package and iOS bundle identifier' })
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'TULAY_APP_ID must be a lower-case reverse domain name'),
});

/** Validates the build's variables. A release (NODE_ENV=production) has to set all of them. */
export function readBuildEnvironment(
  environment: Record<string, string | undefined>,
): z.infer<typeof environmentSchema> {
  const defaults = environment.NODE_ENV === 'production' ? undefined : EXAMPLE_ENVIRONMENT;
  const readVariable = (name: keyof typeof EXAMPLE_ENVIRONMENT): string | undefined =>
    environment[name] || defaults?.[name];
  const { data, error } = environmentSchema.safeParse({
    serverUrl: readVariable('TULAY_SERVER_URL'),
    feedbackAddress: readVariable('TULAY_FEEDBACK_ADDRESS'),
    productId: readVariable('TULAY_PRODUCT_ID'),
    appId: readVariable('TULAY_APP_ID'),
  });
  if (data) return data;
  const problems = error.issues.map(({ message }) => `\n  ${message}`).join('');
  throw new Error(`Build settings are missing or invalid. Set them in .env; see docs/phone.md.${problems}`);
}
