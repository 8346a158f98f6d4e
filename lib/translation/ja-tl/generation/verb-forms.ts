import { PARADIGMS, splitVerb } from '@/lib/tagalog/aspect';
import { inflectVerb } from '@/lib/tagalog/inflection';
import { attachPrefix, listSuffixStems, markBegun, reduplicate } from '@/lib/tagalog/sound-changes';

import { hasFlag, type Aspect, type Lexeme, type TagalogVerb } from '../lexicon';

function getFirstWord(text: string): string {
  return text.replace(/ .*/, '');
}

/** Returns the words that follow the verb of an idiom: "ng buwis" of "magbayad ng buwis". */
export function getVerbTail({ tl }: Lexeme): string {
  return tl.replace(/^\S+ ?/, '');
}

/** Returns the verb without its tail. A pseudo-verb (gusto) has one form. */
export function inflectLexeme({ tl, verb }: Lexeme, aspect: Aspect): string {
  const grammar = verb && {
    affixClass: verb.affixClass,
    voice: 'actor' as const,
    irregularForms: verb.irregularForms ?? null,
  };
  const forms = grammar && inflectVerb({ tl, root: verb.root, verb: grammar });
  return getFirstWord(forms?.[aspect] ?? tl);
}

function getParadigm({ verb }: Lexeme): string {
  return verb && verb.affixClass !== 'none' ? PARADIGMS[verb.affixClass] : 'none';
}

/** Returns the verb without its voice affix: kain of kumain and kainin, bigay of ibigay, buksan of buksan. */
function getStem(lexeme: Lexeme): string {
  const { verb } = lexeme;
  const infinitive = getFirstWord(lexeme.tl);
  if (!verb || verb.affixClass === 'none') return infinitive;
  if (getParadigm(lexeme) === 'in')
    return inflectLexeme(lexeme, 'completed').replace(/^ni(?=[lrywhn])|^in(?=[aeiou])|^([^aeiou]+)in/, '$1');
  if (verb.affixClass === 'mang' || verb.affixClass === 'maka') return verb.root;
  return splitVerb({ infinitive, affixClass: verb.affixClass, root: verb.root }).stem;
}

function deriveVerb(lexeme: Lexeme, infinitive: string, grammar: Partial<TagalogVerb>): Lexeme {
  const verb = {
    affixClass: 'none' as const,
    root: infinitive,
    pivot: null,
    ...lexeme.verb,
    irregularForms: null,
    ...grammar,
  };
  return { ...lexeme, tl: `${infinitive} ${getVerbTail(lexeme)}`.trim(), verb };
}

/** Returns the form that means "can" or "managed to": makakain, makapagbayad, mabasa, maibigay. */
export function deriveAbilityVerb(lexeme: Lexeme): Lexeme {
  const infinitive = getFirstWord(lexeme.tl);
  switch (getParadigm(lexeme)) {
    case 'um':
      return deriveVerb(lexeme, `maka${getStem(lexeme)}`, { affixClass: 'maka' });
    case 'mag':
    case 'mang':
      return infinitive === 'maging'
        ? lexeme
        : deriveVerb(lexeme, `makap${infinitive.slice(1)}`, { affixClass: 'maka' });
    case 'i':
      return deriveVerb(lexeme, `ma${infinitive}`, { affixClass: 'mai' });
    case 'in':
    case 'an':
      return deriveVerb(lexeme, `ma${getStem(lexeme)}`, { affixClass: 'ma' });
    default: {
      const isActorState =
        lexeme.verb?.affixClass === 'ma' && !lexeme.verb.pivot && infinitive === `ma${lexeme.verb.root}`;
      return isActorState && hasFlag(lexeme, 'personal')
        ? deriveVerb(lexeme, `maka${getStem(lexeme)}`, { affixClass: 'maka' })
        : lexeme;
    }
  }
}

/** For an actor verb with no listed object voice. The begun aspects are the same for -in and i- verbs. */
export function deriveObjectVerb(lexeme: Lexeme): Lexeme {
  // 改定される is "undergoes a revision".
  if (lexeme.tl.startsWith('magsagawa ng ')) {
    return {
      ...lexeme,
      tl: lexeme.tl.replace('magsagawa ng', 'sumailalim sa'),
      verb: { affixClass: 'um', root: 'ilalim', pivot: 'を' },
    };
  }
  if (lexeme.verb?.affixClass === 'maka')
    return deriveVerb(lexeme, `ma${lexeme.verb.root}`, { affixClass: 'ma', pivot: 'を' });
  if (
    lexeme.verb?.pivot ||
    !['um', 'mag', 'mang'].includes(getParadigm(lexeme)) ||
    getVerbTail(lexeme) ||
    lexeme.tl === 'maging'
  )
    return lexeme;
  const stem = getStem(lexeme);
  const [reduplicated = stem] = reduplicate(stem);
  const [[completed = stem], [ongoing = stem]] = [markBegun(stem), markBegun(reduplicated)];
  const irregularForms = { completed, ongoing, future: `ma${reduplicated}` };
  return deriveVerb(lexeme, `ma${stem}`, { affixClass: 'ma', pivot: 'を', irregularForms });
}

/** For a verb with no listed actor voice. */
export function deriveActorVerb(lexeme: Lexeme): Lexeme {
  const { verb } = lexeme;
  if (['alam', 'kilala'].includes(lexeme.tl))
    return deriveVerb(lexeme, `nakaka${lexeme.tl}`, { pivot: null });
  if (!verb?.pivot || verb.affixClass === 'none') return lexeme;
  if (getParadigm(lexeme) === 'ma')
    return deriveVerb(lexeme, `maka${verb.root}`, { affixClass: 'maka', pivot: null });
  const stem = getParadigm(lexeme) === 'an' ? verb.root : getStem(lexeme).replace(/^pag-?/, '');
  return deriveVerb(lexeme, attachPrefix('mag', stem), { affixClass: 'mag', pivot: null });
}

/** The ang phrase of ipa- is what is acted on (ipabasa), and that of pa-…-in is who is made to act (patakbuhin). */
export function deriveCausativeVerb(lexeme: Lexeme, isTransitive: boolean): Lexeme {
  const bareStem = getParadigm(lexeme) === 'an' ? (lexeme.verb?.root ?? '') : getStem(lexeme);
  const stem = !isTransitive && getParadigm(lexeme) === 'mag' ? attachPrefix('g', bareStem) : bareStem;
  const infinitive = isTransitive ? `ipa${stem}` : `pa${listSuffixStems(stem)[0] ?? stem}in`;
  const future = isTransitive ? `ipapa${stem}` : `pa${infinitive}`;
  const irregularForms = { completed: `pina${stem}`, ongoing: `pinapa${stem}`, future };
  return {
    ...deriveVerb(lexeme, infinitive, {
      affixClass: isTransitive ? 'ipa' : 'pa-in',
      pivot: 'を',
      irregularForms,
    }),
    roles: undefined,
  };
}

/** "Kakarating ko lang": the recently completed form does not inflect, and has no ang phrase. */
export function deriveRecentVerb(lexeme: Lexeme): Lexeme {
  const root = lexeme.verb?.root ?? '';
  const isStateChange = !lexeme.verb?.pivot && getFirstWord(lexeme.tl) === `ma${root}`;
  const isAction = ['um', 'mag', 'in'].includes(getParadigm(lexeme)) && lexeme.tl !== 'maging';
  if (!isStateChange && !isAction) return lexeme;
  const stem = isStateChange ? root : getStem(lexeme).replace(/^d(?=ating)/, 'r');
  return deriveVerb(lexeme, `kaka${stem}`, { affixClass: 'none', pivot: 'none' });
}

/** Returns the state that the action leaves: nakabukas, nakasuot, nakatayo. */
export function deriveStateVerb(lexeme: Lexeme, isTransitive: boolean): Lexeme {
  if (!lexeme.verb || !['um', 'mag', 'i', 'in', 'an'].includes(getParadigm(lexeme))) return lexeme;
  return deriveVerb(lexeme, `naka${lexeme.verb.root}`, {
    affixClass: 'none',
    pivot: isTransitive ? 'を' : null,
  });
}

/** Returns the polite request of an object-voice verb (pakisulat), or null when the verb has none. */
export function getRequestForm(lexeme: Lexeme): string | null {
  const stem = getStem(lexeme);
  return ['i', 'in', 'an'].includes(getParadigm(lexeme)) && !/^(pa|ka|-)/.test(stem) ? `paki${stem}` : null;
}

/** Returns the noun for the action: pagkain, pag-aaral, pagtulog. */
export function getGerund(lexeme: Lexeme): string {
  const paradigm = getParadigm(lexeme);
  const hasActorPrefix = paradigm === 'mag' || paradigm === 'mang' || lexeme.verb?.affixClass === 'maki';
  const root = lexeme.verb?.root ?? '';
  const stem = paradigm === 'an' || paradigm === 'ma' ? root : getStem(lexeme).replace(/^pag-?/, '');
  const isState = lexeme.verb?.affixClass === 'ma' && !lexeme.verb.pivot;
  const regularGerund = isState
    ? `pagka${root}`
    : attachPrefix('pag', stem.startsWith('pa') && stem !== root ? `pa${stem}` : stem);
  const gerund = hasActorPrefix ? `p${inflectLexeme(lexeme, 'future').slice(1)}` : regularGerund;
  return paradigm === 'none'
    ? lexeme.tl
    : `${gerund.replace(/^pagigi.*/, 'pagiging')} ${getVerbTail(lexeme)}`.trim();
}
