import { z } from 'zod';

import { LANGUAGES } from '@/lib/language';

/** One element of the response of `GET /packs`. */
export const packReleaseSchema = z.object({
  lang: z.enum(LANGUAGES),
  // Becomes part of a file name on the phone.
  version: z.string().regex(/^\w[\w.-]{0,63}$/),
  formatVersion: z.int(),
  sizeBytes: z.int().positive(),
  installedSizeBytes: z.int().positive(),
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
  // Relative, so a manifest cannot send the app to another host.
  url: z.string().regex(/^\/packs\/\w[\w.-]*$/),
});
export type PackRelease = z.infer<typeof packReleaseSchema>;

export const manifestSchema = z.array(packReleaseSchema);
