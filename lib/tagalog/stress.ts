import type { Entry } from '@/lib/dictionary/entry';

import { inflectAspects, PARADIGMS, removeInSuffix, type Aspect, type Verb } from './aspect';
import { getVerb, inflectVerb, type VerbForms } from './inflection';
import { removeStressMarks } from './normalize';

const ACUTE = '\u0301';
const GRAVE = '\u0300';
const CIRCUMFLEX = '\u0302';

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
function markBareStem(verb: Verb, stressedInfinitive: string, relatedWords: readonly string[]): string {
  const stem = removeInSuffix(verb);
  const hasGlottalStop = /[aeiou]$/.test(stem) && !/(h|[aeiou]n)in$/.test(verb.infinitive);
  if (/[áéíóú][^aeiou]*in$/.test(stressedInfinitive)) {
    const stressedStem = stem.replace(/[aeiou](?=[^aeiou]*[aeiou][^aeiou]*$)/, `$&${ACUTE}`);
    return (hasGlottalStop ? stressedStem + GRAVE : stressedStem).normalize('NFC');
  }
  // A loanword stresses the suffix whatever its own stress (dóble, doblehín), so a related word must agree.
  const stressedStem = stem
    .replace(/[aeiou](?=[^aeiou]*$)/, `$&${hasGlottalStop ? CIRCUMFLEX : ACUTE}`)
    .normalize('NFC');
  // An infix can follow the first letter of the root: bumilí.
  const rootEnding = stressedStem.slice(1 - verb.root.length);
  const isConfirmed =
    stressedInfinitive.endsWith('ín') && relatedWords.some((word) => word.endsWith(rootEnding));
  return isConfirmed ? stressedStem : stem;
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
    if (!regularSpellings[aspect].includes(form)) return forms[aspect];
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
