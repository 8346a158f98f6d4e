import type { PackState } from '@/lib/services/translator';

import type { PackRelease } from '../manifest';
import { PACK_FORMAT_VERSION } from '../pack-format';

/** Whether `release` differs from the installed pack and this app can read it. */
export function isUpdateAvailable({ installed }: PackState, release: PackRelease | undefined): boolean {
  return (
    installed !== null &&
    release?.formatVersion === PACK_FORMAT_VERSION &&
    release.version !== installed.version
  );
}
