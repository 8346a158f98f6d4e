import { createTable, createWordSet } from './table';

/** Second-position particles that are never anything else. */
export const ENCLITICS = createWordSet('po ba pa rin lang naman pala raw nga muna yata ata man eh');

/** These are also a linker, a conjunction or a modal, so both readings are parsed. Each has its cost as an enclitic. */
export const AMBIGUOUS_ENCLITICS = createTable<number>({
  na: 0.6,
  talaga: 0.7,
  'kasi|sana': 0.8,
  'kaya|tuloy': 2,
});

/** Words that cannot host an enclitic. */
export const NON_HOSTS = createWordSet('ang ng sa si ni kay mga at o ay yung');
