import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getPerson,
  getPronoun,
  getSubject,
  hasClass,
  hasComparative,
  isAnimate,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import {
  getPredicateWord,
  hasDependent,
  hasFrontedSubject,
  hasPastAdverbial,
  hasPreposition,
  isProhibited,
} from '../clause-queries';
import {
  ACTION_ADJECTIVES,
  ADJECTIVE_PARTICLES,
  FIRST_PERSON_ADJECTIVES,
  PERSONAL_ADJECTIVES,
  POSTURES,
  PREDICATIVE_ADJECTIVES,
  RESULT_STATE_VERBS,
  THIRD_PERSON_ADJECTIVES,
} from '../grammar/adjectives';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';
import { KAYSA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { TASTING_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import { removeModifier } from '../restructuring/editing';
import { applyCollocation } from './collocations';
import { completeAdjective } from './complements';
import type { Constituent, Context, Frame } from './context';
import { applyExcess, translateDegree } from './degree';
import { deriveVerb, inflect, join, makeInflectable, translateInStyle } from './phrase';
import { isNamedPlace, isNamedTime } from './setting-topic';

/** A body part's owner becomes the topic: 彼は目が大きい. */
function splitBodyPart(subject: NounPhrase | undefined): { subject?: NounPhrase; part?: Constituent } {
  if (!subject || !hasClass(subject, 'body', 'illness')) return { subject };
  const owner = listModifiers(subject, 'possessor').find(({ phrase }) => isAnimate(phrase));
  const phrase = removeModifier(subject, owner);
  return owner || hasClass(subject, 'body')
    ? { subject: owner?.phrase, part: { phrase, particle: 'が' } }
    : { subject };
}

/** Said of an action, masarap is "pleasant"; said of the speaker, takot is a feeling rather than behaviour. */
function selectAdjectiveSense(clause: Clause, sense: LexiconSense, context: Context): LexiconSense {
  const subject = getSubject(clause);
  const isOwnFeeling = getPronoun(subject)?.person === (context.isQuestion ? 2 : 1);
  const isOthersFeeling =
    clause.predicate.type === 'adjective' &&
    clause.predicate.lexeme.entry.tl === 'takot' &&
    isAnimate(subject) &&
    getPerson(subject) === 3;
  const hasComplement = hasDependent(clause, 'complement');
  const word =
    (context.level !== 'relative' && subject && PREDICATIVE_ADJECTIVES.get(sense.ja)) ||
    (hasComplement && ACTION_ADJECTIVES.get(sense.ja)) ||
    (isOwnFeeling && FIRST_PERSON_ADJECTIVES.get(sense.ja)) ||
    (isOthersFeeling && THIRD_PERSON_ADJECTIVES.get(sense.ja)) ||
    (hasComplement && isAnimate(subject) && PERSONAL_ADJECTIVES.get(sense.ja));
  return word ? { ...word, particle: null } : respellAsPredicate(sense, context);
}

/** The dictionary's 雨の多い precedes a noun; as a predicate it is 雨が多い. */
function respellAsPredicate(sense: LexiconSense, context: Context): LexiconSense {
  const ending = /の(ある|ない|いい|よい|多い|少ない|高い|低い|強い|弱い|悪い)$/;
  if (context.level === 'relative' || !ending.test(sense.ja)) return sense;
  const reading = sense.reading.replace(/の(?!.*の)/, 'が');
  return { ...sense, ja: sense.ja.replace(ending, 'が$1'), reading };
}

/** "Mas mainit na" reports a change: 暑くなりました. */
function isChange(clause: Clause, { wordClass }: LexiconSense): boolean {
  return (
    hasComparative(clause) &&
    clause.enclitics.includes('na') &&
    (wordClass === 'i-adjective' || wordClass === 'na-adjective') &&
    !isNegated(clause) &&
    !hasPreposition(clause, KAYSA)
  );
}

/** In "mas matanda nang dalawang taon" the years are a difference in age. */
function readAsAgeGap<Role extends { phrase: NounPhrase }>(role: Role, sense: LexiconSense): Role {
  const { head } = role.phrase;
  if (head.type !== 'amount' || head.unit !== YEARS || !/^年(上|下|を取った)/.test(sense.ja)) return role;
  return {
    ...role,
    phrase: { ...role.phrase, head: { ...head, unit: { ...YEARS_OF_AGE, semanticClass: 'time' } } },
  };
}

/** Returns the particle of the adjective's sa phrase, or null when the noun of that phrase decides. */
function getAdjectiveParticle(clause: Clause, adjective: Lexeme, sense: LexiconSense): Notation | null {
  const listed = sense.particle ?? ADJECTIVE_PARTICLES.get(sense.ja);
  if (listed) return listed;
  if (adjective.steps.includes('superlative')) return 'の 中=なか で';
  const isLocated = POSTURES.has(sense.ja) || /[がに](いる|ある)$/.test(sense.ja);
  const isVerbal = isJapaneseVerb(sense) || sense.wordClass === 'past-verb';
  const hasPlace = listDependents(clause, 'oblique').some(({ phrase }) => hasClass(phrase, 'place'));
  return isLocated || (isVerbal && !hasPlace) ? 'に' : null;
}

function getNgParticle({ head }: NounPhrase, sense: LexiconSense): Notation {
  if (head.type === 'amount') return '';
  if (sense.particle) return sense.particle;
  if (/^(足りない|必要|同じ$)/.test(sense.ja)) return 'が';
  return sense.wordClass === 'past-verb' ? 'を' : 'で';
}

/** Assigns the ang and ng phrases. `hasOwnNoun` says whether the adjective includes its ang noun: malabo ang mata. */
function assignArguments(
  clause: Clause,
  adjective: Lexeme,
  sense: LexiconSense,
  hasOwnNoun: boolean,
  context: Context,
): { holder?: NounPhrase; complements: Constituent[] } {
  const angPhrase = getSubject(clause);
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  const agent = sense.particle === 'と' ? undefined : ngPhrases.find((phrase) => getPronoun(phrase)?.person);
  const owner = hasOwnNoun && !angPhrase ? ngPhrases.find(isAnimate) : undefined;
  // An intensive adjective marks its subject with ng: napakaganda ng bahay.
  const isExclamation = adjective.steps.includes('intensive') && !angPhrase && !context.antecedent;
  const ngSubject = agent ?? owner ?? (isExclamation ? ngPhrases[0] : undefined);
  const patients =
    agent && angPhrase ? [{ phrase: angPhrase, particle: sense.ja === '似ている' ? 'に' : 'が' }] : [];
  const others = ngPhrases
    .filter((phrase) => phrase !== ngSubject)
    .map((phrase) => ({ phrase, particle: getNgParticle(phrase, sense) }));
  return { holder: ngSubject ?? angPhrase, complements: [...patients, ...others] };
}

/** Whether the collocated ang noun is definite, by its modifiers or by ay, and so the topic: 川の水は冷たい. */
function isDefiniteNoun({ phrase, particle }: Constituent, originalClause: Clause): boolean {
  const isFronted = hasFrontedSubject(originalClause);
  return particle === 'が' && (isFronted || phrase.modifiers.length > 0);
}

/** Whether the clause describes a time or a place, so that its subject takes が: 今年は野菜が高い. */
function describesSetting(
  clause: Clause,
  subject: NounPhrase | undefined,
  particle: Notation | null,
): boolean {
  const isGeneric = subject?.head.type === 'word' && subject.modifiers.length === 0 && !isAnimate(subject);
  return (
    isGeneric &&
    listDependents(clause, 'oblique').some(
      (each) => isNamedTime(each) || (particle === null && isNamedPlace(each)),
    )
  );
}

/** "Masarap ang kinain ko kagabi" judges an experience that is over: おいしかったです. */
function judgesPastExperience(subject: NounPhrase | undefined): boolean {
  if (!subject) return false;
  return [subject.head, ...subject.modifiers].some(
    (each) =>
      each.type === 'relative' &&
      TASTING_VERBS.has(getPredicateWord(each.clause)) &&
      hasPastAdverbial(each.clause),
  );
}

export function createAdjectiveFrame(
  originalClause: Clause,
  originalAdjective: Lexeme,
  context: Context,
): Frame {
  const { clause, constituent, usesSubject } = applyCollocation(originalClause, originalAdjective, context);
  const adjective = clause.predicate.type === 'adjective' ? clause.predicate.lexeme : originalAdjective;
  const sense = selectAdjectiveSense(clause, adjective.entry.senses[0], context);
  const hasOwnNoun = usesSubject || adjective.entry.tl.includes(' ang ');
  const { holder, complements } = assignArguments(clause, adjective, sense, hasOwnNoun, context);
  const { subject, part } = splitBodyPart(holder);
  const isMain = context.level === 'main';
  const isNounTopic =
    isMain &&
    !subject &&
    usesSubject &&
    constituent !== undefined &&
    isDefiniteNoun(constituent, originalClause);
  const isProhibition = isMain && isProhibited(clause);
  // 本当に already intensifies.
  const isEmphasized = clause.enclitics.includes('talaga') && adjective.steps.includes('intensive');
  const translation = translateInStyle(adjective, sense, context.isFormal);
  const word = RESULT_STATE_VERBS.has(sense.ja) ? deriveVerb(translation, 'progressive') : translation;
  const hasChanged = isChange(clause, sense);
  const particle = getAdjectiveParticle(clause, adjective, sense);
  return {
    subject: isNounTopic ? constituent.phrase : subject,
    isPresentational: describesSetting(clause, subject, particle),
    mood: isProhibition && isAnimate(subject) ? 'request' : 'statement',
    omitsSubject: usesSubject || part !== undefined || sense.ja.includes('が'),
    complements: [
      ...complements.map((each) => readAsAgeGap(each, sense)),
      ...(part ? [part] : []),
      ...(constituent && !isNounTopic ? [constituent] : []),
    ],
    obliques: listDependents(clause, 'oblique').map((oblique) => readAsAgeGap(oblique, sense)),
    preverbal: join(
      completeAdjective(clause, sense.ja, { ...context, topic: getPronoun(subject) ?? context.topic }),
      isEmphasized ? '' : translateDegree(adjective, context),
    ),
    predicate: hasChanged
      ? makeInflectable(join(inflect(word, 'adverbial'), 'なる'), 'godan')
      : applyExcess(word, clause),
    governor: particle ? { verb: sense.ja, particle, hasObject: true } : undefined,
    isPast: hasChanged || hasPastAdverbial(clause) || judgesPastExperience(getSubject(originalClause)),
  };
}
