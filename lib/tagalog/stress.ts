import type { Entry } from '@/lib/dictionary/entry';

import { inflectAspects, PARADIGMS, removeInSuffix, type Aspect, type Verb } from './aspect';
import { getVerb, inflectVerb, type VerbForms } from './inflection';
import { removeStressMarks } from './normalize';

const ACUTE = '\u0301';
const GRAVE = '\u0300';
const CIRCUMFLEX = '\u0302';
const LAST_VOWEL = /[aeiou](?=[^aeiou]*$)/;
const PENULTIMATE_VOWEL = /[aeiou](?=[^aeiou]*[aeiou][^aeiou]*$)/;

/** A word from its last stressed vowel on: áin in kumáin, útò in maglútò. */
const STRESSED_ENDING = /[áéíóúâêîôû][^áéíóúâêîôû]*$/;

/** Copies the marks of the ending that both words share, unless the last stress lies before it. */
function copyStressMarks(stressedWord: string, form: string): string {
  const lastStressIndex = stressedWord.search(STRESSED_ENDING);
  for (let index = 0; index <= lastStressIndex; index++) {
    const ending = stressedWord.slice(index);
    if (form.endsWith(removeStressMarks(ending))) return form.slice(0, -ending.length) + ending;
  }
  return form;
}

/**
 * Marks the stem that an -in verb has without its suffix. The suffix moves the stress one syllable
 * to the right, so the stem is stressed as far from its end as the infinitive: kaínin → káin,
 * inumín → inóm. A final vowel takes -hin or -nin unless a glottal stop follows it: lutúin → lútò.
 */
function predictStressedStem(verb: Verb, stressedInfinitive: string): string {
  const stem = removeInSuffix(verb);
  const hasGlottalStop = /[aeiou]$/.test(stem) && !/(h|[aeiou]n)in$/.test(verb.infinitive);
  const markedStem = stressedInfinitive.endsWith('ín')
    ? stem.replace(LAST_VOWEL, `$&${hasGlottalStop ? CIRCUMFLEX : ACUTE}`)
    : stem.replace(PENULTIMATE_VOWEL, `$&${ACUTE}`) + (hasGlottalStop ? GRAVE : '');
  return markedStem.normalize('NFC');
}

/** The prediction has exceptions (dóble, doblehín), so it is used only when a related word agrees. */
function markBareStem(verb: Verb, stressedInfinitive: string, relatedWords: readonly string[]): string {
  const stressedStem = predictStressedStem(verb, stressedInfinitive);
  // An infix can follow the first consonant of the root: bumilí.
  const rootEnding = stressedStem.slice(-verb.root.replace(/^[^aeiou]/, '').length);
  const isConfirmed = relatedWords.some((word) => word.endsWith(rootEnding));
  return isConfirmed ? stressedStem : removeStressMarks(stressedStem);
}

/**
 * Returns the forms of `inflectVerb` with the main stress marked, as in a headword. Prefixes, infixes
 * and reduplication leave it in place. An irregular form stays unmarked, as does an English stem.
 * `relatedWords` are the stress-marked headwords of the same root.
 */
export function inflectStressedVerb(entry: Entry, relatedWords: readonly string[]): VerbForms | null {
  const forms = inflectVerb(entry);
  const verb = getVerb(entry);
  if (!forms) return null;
  const unmarkedForms = { ...forms, infinitive: entry.stressedTl };
  if (!verb) return unmarkedForms;

  const [stressedInfinitive = '', ...complement] = entry.stressedTl.split(' ');
  const regularSpellings = inflectAspects(verb);
  const markForm = (aspect: Aspect): string => {
    const [form = ''] = forms[aspect].split(' ');
    if (!regularSpellings[aspect].includes(form.toLowerCase())) return forms[aspect];
    const dropsSuffix = PARADIGMS[verb.affixClass] === 'in' && aspect !== 'future';
    const stressedWord = dropsSuffix
      ? markBareStem(verb, stressedInfinitive, relatedWords)
      : stressedInfinitive;
    return [copyStressMarks(stressedWord, form), ...complement].join(' ');
  };
  return {
    ...unmarkedForms,
    completed: markForm('completed'),
    ongoing: markForm('ongoing'),
    future: markForm('future'),
  };
}
