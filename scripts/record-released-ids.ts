// Adds the id of every current entry to data/released-ids.txt. Run it before each release.
import { writeFileSync } from 'node:fs';

import { readDictionaryEntries } from './data/read-dictionary';
import { formatIdRanges, readReleasedIds, RELEASED_IDS_PATH } from './data/released-ids';

const releasedIds = new Set([...readReleasedIds(), ...readDictionaryEntries().map(({ id }) => id)]);
writeFileSync(RELEASED_IDS_PATH, formatIdRanges(releasedIds));
console.log(`Recorded ${releasedIds.size} released ids`);
