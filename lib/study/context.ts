import type { Dictionary } from '@/lib/dictionary/types';
import type { SqlReader } from '@/lib/storage/user-database';

import type { RandomSource } from './random';
import type { StudySource } from './sources';

/** Everything that loading a round or a summary depends on. */
export interface StudyContext {
  dictionary: Dictionary;
  database: SqlReader;
  source: StudySource;
  now: Date;
  random: RandomSource;
}
