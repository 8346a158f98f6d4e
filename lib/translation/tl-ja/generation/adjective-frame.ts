import { isJapaneseVerb } from '@/lib/japanese/conjugation';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';

import {
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase, Oblique } from '../analysis/tree';
import { ACTION_ADJECTIVES, ADJECTIVE_PARTICLES, POSTURES } from '../grammar/adjectives';
import { EXCESSIVELY } from '../grammar/adverbs';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';
import type { LexiconSense } from '../lexicon/store';
import { applyCollocation } from './collocations';
import { completeAdjective } from './complements';
import type { Constituent, Context, Frame } from './context';
import {
  attach,
  inflect,
  join,
  makeInflectable,
  translateInStyle,
  type Inflectable,
  type Phrase,
} from './phrase';
import { hasPastAdverbial } from './tense';

export function translateDegree({ steps }: Lexeme, context: Context): Phrase {
  if (steps.includes('superlative')) return join(context.isFormal ? '最も=もっとも' : '一番=いちばん');
  return join(steps.includes('intensive') ? (context.isFormal ? '非常に=ひじょうに' : 'とても') : '');
}

/** A body part's owner becomes the topic: 彼は目が大きい. */
function splitBodyPart(subject: NounPhrase | undefined): { subject?: NounPhrase; part?: Constituent } {
  if (!subject || !hasClass(subject, 'body', 'illness')) return { subject };
  const owner = listModifiers(subject, 'possessor').find(({ phrase }) => isAnimate(phrase));
  const phrase = { ...subject, modifiers: subject.modifiers.filter((modifier) => modifier !== owner) };
  return owner || hasClass(subject, 'body')
    ? { subject: owner?.phrase, part: { phrase, particle: 'が' } }
    : { subject };
}

/** Whether masyado becomes the suffix すぎる. */
export function isExcessive(clause: Clause): boolean {
  const wordClass =
    clause.predicate.type === 'adjective' ? clause.predicate.lexeme.entry.senses[0].wordClass : undefined;
  const hasAdverb = listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule === EXCESSIVELY);
  return hasAdverb && !isNegated(clause) && (wordClass === 'i-adjective' || wordClass === 'na-adjective');
}

/** Said of an action, masarap is "pleasant" and mahusay "skilled". */
function selectAdjectiveSense(clause: Clause, sense: LexiconSense): JapaneseWord {
  return (listDependents(clause, 'complement').length > 0 && ACTION_ADJECTIVES.get(sense.ja)) || sense;
}

/** In "mas matanda nang dalawang taon" the years are a difference in age. */
function readAsAgeGap(oblique: Oblique): Oblique {
  const { head } = oblique.phrase;
  if (head.type !== 'amount' || head.unit !== YEARS) return oblique;
  return {
    ...oblique,
    phrase: { ...oblique.phrase, head: { ...head, unit: { ...YEARS_OF_AGE, semanticClass: 'time' } } },
  };
}

function applyExcess(adjective: Inflectable, clause: Clause): Inflectable {
  return isExcessive(clause)
    ? makeInflectable(attach(inflect(adjective, 'continuative'), 'すぎる'), 'ichidan')
    : adjective;
}

export function createAdjectiveFrame(
  originalClause: Clause,
  originalAdjective: Lexeme,
  context: Context,
): Frame {
  const { clause, constituent, usesSubject } = applyCollocation(originalClause, originalAdjective, context);
  const adjective = clause.predicate.type === 'adjective' ? clause.predicate.lexeme : originalAdjective;
  const [sense] = adjective.entry.senses;
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  // An intensive adjective marks its subject with ng: napakaganda ng bahay.
  const agent = sense.particle === 'と' ? undefined : ngPhrases.find((phrase) => getPronoun(phrase)?.person);
  const ngSubject =
    agent ??
    (getSubject(clause) || context.antecedent || !adjective.steps.includes('intensive')
      ? undefined
      : ngPhrases[0]);
  const patients = agent
    ? listArguments(clause, 'ang').map(({ phrase }) => ({ phrase, particle: 'が' }))
    : [];
  const { subject, part } = splitBodyPart(ngSubject ?? getSubject(clause));
  const complements = ngPhrases
    .filter((phrase) => phrase !== ngSubject)
    .map((phrase) => ({
      phrase,
      particle:
        phrase.head.type === 'amount'
          ? ''
          : (sense.particle ??
            (/^(足りない|必要)/.test(sense.ja) ? 'が' : sense.wordClass === 'past-verb' ? 'を' : 'で')),
    }));
  const isVerbal = isJapaneseVerb(sense) || sense.wordClass === 'past-verb';
  const particle =
    sense.particle ??
    ADJECTIVE_PARTICLES.get(sense.ja) ??
    (POSTURES.has(sense.ja) ||
    (isVerbal && !listDependents(clause, 'oblique').some(({ phrase }) => hasClass(phrase, 'place')))
      ? 'に'
      : null);
  const isExperienced = usesSubject || part !== undefined || sense.ja.includes('が');
  return {
    subject,
    omitsSubject: isExperienced,
    complements: [
      ...patients,
      ...complements,
      ...(part ? [part] : []),
      ...(constituent ? [constituent] : []),
    ],
    obliques: listDependents(clause, 'oblique').map((oblique) =>
      /^年[上下]/.test(sense.ja) || sense.ja === '年を取った' ? readAsAgeGap(oblique) : oblique,
    ),
    preverbal: join(
      completeAdjective(clause, adjective, { ...context, topic: getPronoun(subject) ?? context.topic }),
      translateDegree(adjective, context),
    ),
    predicate: applyExcess(
      translateInStyle(adjective, selectAdjectiveSense(clause, sense), context.isFormal),
      clause,
    ),
    governor: particle ? { verb: sense.ja, particle, hasObject: true } : undefined,
    isPast: hasPastAdverbial(clause),
  };
}
