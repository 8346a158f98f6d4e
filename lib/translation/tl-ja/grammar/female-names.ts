// The titles and the common given names that show a woman.
import { createWordSet } from './table';

export const FEMALE_TITLES = createWordSet(
  "mrs ms miss ginang binibining gng bb maam ma'am mam aling ate tita dra doktora reyna",
);

export const FEMALE_NAMES = createWordSet(
  'maria mary ana anna andrea angela angelica carmen cristina christine elena elizabeth gloria grace jane jennifer jessica josephine julia karen lina linda liza lisa lorna lucia luisa marie marites maricel michelle nena nina patricia rosa rose sarah sofia susan teresa hanako keiko naoko sakura yoko yuko yumi',
);
