import type { Entry, Sense } from '@/lib/dictionary/entry';
import { conjugateWord, isJapaneseVerb } from '@/lib/japanese/conjugation';

import type { LexiconEntry, LexiconSense } from './store';

export type SenseConverter = (entry: Entry, sense: Sense) => LexiconSense;

/** Whether the affix itself means "can" or "happen to": makabili, maibigay, mabasa. */
export function isPotentive(verb: Pick<LexiconEntry, 'affixClass' | 'voice'>): boolean {
  const { affixClass, voice } = verb;
  return (
    affixClass === 'maka' ||
    affixClass === 'mai' ||
    ((affixClass === 'ma' || affixClass === 'ma-an') && voice !== 'actor')
  );
}

/** Returns a converter that adds what only the dictionary as a whole tells about a Japanese verb. */
export function createSenseConverter(entries: readonly Entry[]): SenseConverter {
  const transitiveVerbs = new Set<string>();
  const basesByPotential = new Map<string, Sense>();
  for (const { verb, root, senses } of entries) {
    if (!verb || isPotentive(verb)) continue;
    for (const sense of senses.filter(isJapaneseVerb)) {
      if (verb.voice !== 'actor' && sense.particle === null) transitiveVerbs.add(sense.ja);
      basesByPotential.set(`${root} ${conjugateWord(sense, 'potential').text}`, sense);
    }
  }
  return (entry, sense) => {
    // The generator adds the potential where the sentence needs it, so makapunta is stored as 行く, not 行ける.
    const isPotential = entry.verb && isPotentive(entry.verb) && sense.ja !== 'できる';
    const base = (isPotential && basesByPotential.get(`${entry.root} ${sense.ja}`)) || sense;
    const { ja, reading, wordClass } = base;
    // The で of an -an verb (inuman) marks a vessel or a place, and never the object of mainom.
    const marksVessel = base !== sense && base.particle === 'で' && entry.verb?.voice === 'object';
    const particle = marksVessel ? null : base.particle;
    return { ja, reading, wordClass, particle, ...(transitiveVerbs.has(ja) && { isTransitive: true }) };
  };
}
