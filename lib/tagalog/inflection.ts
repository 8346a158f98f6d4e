import type { Entry } from '@/lib/dictionary/entry';
import type { DerivationStep } from '@/lib/dictionary/types';

import {
  ASPECTS,
  inflectAspects,
  PARADIGMS,
  removeInSuffix,
  splitVerb,
  type Aspect,
  type AspectSpellings,
  type Verb,
} from './aspect';
import { attachLinker } from './linker';
import { attachPrefix, listIntervocalicStems, reduplicate } from './sound-changes';

export type VerbForms = Record<'infinitive' | Aspect, string>;

export interface WordForm {
  form: string;
  /** From the headword to `form`; empty for the headword itself. */
  steps: DerivationStep[];
}

type InflectableEntry = Pick<Entry, 'tl' | 'root' | 'verb'>;

/** Returns the standard spelling of each aspect, or null unless `entry` is a verb that inflects. */
export function inflectVerb(entry: InflectableEntry): VerbForms | null {
  const spellings = getAspectSpellings(entry);
  if (!spellings) return null;
  const getForm = (aspect: Aspect): string =>
    restoreCapitals(spellings[aspect][0] ?? '', entry.tl) + getComplement(entry.tl);
  return {
    infinitive: entry.tl,
    completed: getForm('completed'),
    ongoing: getForm('ongoing'),
    future: getForm('future'),
  };
}

/**
 * Lists the lower-case forms of `entry`: the headword, its variants, and the inflections of both.
 * A spelling occurs once per derivation, so kumain is both the headword and `completed`.
 */
export function listWordForms(entry: Entry): WordForm[] {
  const variantForms = entry.variants.flatMap((variant) =>
    listSpellingForms(createVariantEntry(entry, variant)).map(({ form, steps }): WordForm => ({
      form,
      steps: ['variant', ...steps],
    })),
  );
  return [...listSpellingForms(entry), ...variantForms];
}

/** Lists the infinitive and aspects of a regular verb, each after `steps`. */
export function listRegularVerbForms(verb: Verb, steps: DerivationStep[]): WordForm[] {
  return [{ form: verb.infinitive, steps }, ...listAspectForms(inflectAspects(verb), steps)];
}

/** A variant inflects only when it keeps the verb's affix; a chat spelling such as "pnta" does not. */
function createVariantEntry(entry: Entry, variant: string): Entry {
  const keepsAffix = variant.slice(0, 2) === entry.tl.slice(0, 2) && /[aeiou].*[aeiou]/.test(variant);
  const verb = entry.verb && keepsAffix ? { ...entry.verb, irregularForms: null } : null;
  return { ...entry, tl: variant, verb };
}

function listSpellingForms(entry: Entry): WordForm[] {
  const headword = entry.tl.toLowerCase();
  const complement = getComplement(headword);
  const verb = getVerb(entry);
  const spellings = getAspectSpellings(entry);
  const inflections = [
    ...(spellings ? listAspectForms(spellings, []) : []),
    ...(verb ? listDerivedForms(verb) : []),
    ...(entry.pos === 'adjective' && complement === '' ? listAdjectiveForms(headword, entry.root) : []),
  ];
  return [
    { form: headword, steps: [] },
    ...inflections.map(({ form, steps }) => ({ form: form + complement, steps })),
  ];
}

/** Returns what follows the first word, with its leading space. */
function getComplement(phrase: string): string {
  return phrase.replace(/^\S+/, '');
}

function getFirstWord(phrase: string): string {
  return phrase.replace(/\s.*/, '').toLowerCase();
}

/** Gives the stem of a lower-case `form` the capitals that it has in `headword`: nagta-Tagalog, but nag-iingles. */
function restoreCapitals(form: string, headword: string): string {
  const stem = /^[a-z]+-([A-Z]\S*)/.exec(headword)?.[1];
  return stem && form.endsWith(`-${stem.toLowerCase()}`) ? form.slice(0, -stem.length) + stem : form;
}

/** Returns the first word of a verb entry, or null unless it has an affix class. */
export function getVerb({ tl, root, verb }: InflectableEntry): Verb | null {
  if (!verb || verb.affixClass === 'none') return null;
  const infinitive = getFirstWord(tl);
  return { infinitive, affixClass: verb.affixClass, root: root ?? infinitive };
}

/** A verb of no affix class inflects only by its listed forms: maging, naging. */
function getAspectSpellings(entry: InflectableEntry): AspectSpellings | null {
  const verb = getVerb(entry);
  const regularSpellings = verb && inflectAspects(verb);
  const irregularForms = entry.verb?.irregularForms;
  if (!irregularForms) return regularSpellings;
  const listSpellings = (aspect: Aspect): string[] => {
    const listedForm = getFirstWord(irregularForms[aspect]);
    // A listed form that the rules also give only chooses the standard style: pinanonood, pinapanood.
    return regularSpellings?.[aspect].includes(listedForm)
      ? [listedForm, ...regularSpellings[aspect]]
      : [listedForm];
  };
  return {
    completed: listSpellings('completed'),
    ongoing: listSpellings('ongoing'),
    future: listSpellings('future'),
  };
}

function createForms(forms: readonly string[], ...steps: DerivationStep[]): WordForm[] {
  return [...new Set(forms)].map((form) => ({ form, steps }));
}

function listAspectForms(spellings: AspectSpellings, steps: DerivationStep[]): WordForm[] {
  return ASPECTS.flatMap((aspect) => createForms(spellings[aspect], ...steps, aspect));
}

/** Lists the gerund, recently completed, request and ability forms that the verb's voice allows. */
function listDerivedForms(verb: Verb): WordForm[] {
  const { prefix, stem } = splitVerb(verb);
  const listAbilityForms = (infinitive: string): WordForm[] =>
    listRegularVerbForms({ infinitive, affixClass: 'ma', root: verb.root }, ['ability']);
  const listRecentForms = (): WordForm[] =>
    createForms(
      [
        `kaka${stem}`,
        ...listIntervocalicStems(stem)
          .flatMap(reduplicate)
          .map((form) => `ka${form}`),
      ],
      'recentlyCompleted',
    );
  // pag-aaral, pamimili and pakikinig are the future forms with p for m.
  const listFutureGerunds = (): WordForm[] =>
    createForms(
      inflectAspects(verb).future.map((form) => `p${form.slice(1)}`),
      'gerund',
    );
  const listObjectForms = (bareStem: string, abilityStem: string): WordForm[] => [
    ...createForms([`paki${bareStem}`], 'request'),
    ...listAbilityForms(`ma${abilityStem}`),
  ];

  switch (PARADIGMS[verb.affixClass]) {
    case 'um':
      return [
        ...createForms([attachPrefix('pag', stem)], 'gerund'),
        ...listRecentForms(),
        ...listAbilityForms(`maka${stem}`),
      ];
    case 'mag':
      return [
        ...listFutureGerunds(),
        ...listRecentForms(),
        ...listAbilityForms(`makap${verb.infinitive.slice(1)}`),
      ];
    case 'mang':
      return [...listFutureGerunds(), ...listAbilityForms(`makap${verb.infinitive.slice(1)}`)];
    case 'ma':
      if (verb.affixClass === 'maki') return listFutureGerunds();
      return verb.affixClass === 'ma'
        ? createForms(
            [stem, ...reduplicate(stem)].map((form) => `pagka${form}`),
            'gerund',
          )
        : [];
    case 'i':
      return listObjectForms(prefix.slice(1) + stem, verb.infinitive);
    case 'in':
      return listObjectForms(removeInSuffix(verb), removeInSuffix(verb));
    case 'an':
      return listObjectForms(stem, stem);
  }
}

function listAdjectiveForms(adjective: string, root: string | null): WordForm[] {
  // The ma- of mahal and mali is part of the root, which such entries show by having no other root.
  const hasPrefix = root !== null && adjective.startsWith('ma') && !root.startsWith(adjective.slice(0, 4));
  const stem = hasPrefix ? adjective.slice(2) : adjective;
  // After napaka-, the r of marami returns to the d of its root.
  const stems = hasPrefix && root === stem.replace(/^r/, 'd') ? [root, stem] : [stem];
  const plurals = hasPrefix ? reduplicate(stem).map((form) => `ma${form}`) : [];
  const doubled = `${attachLinker(adjective).replace(/ /, '-')}-${adjective}`;
  return [
    ...createForms(plurals, 'plural'),
    ...createForms([...stems.map((form) => `napaka${form}`), doubled], 'intensive'),
    ...createForms([`pinaka${adjective}`], 'superlative'),
    ...createForms(
      plurals.map((plural) => `pinaka${plural}`),
      'plural',
      'superlative',
    ),
    ...createForms(
      plurals.map((plural) => `napaka${plural.slice(2)}`),
      'plural',
      'intensive',
    ),
  ];
}
