// Verbs that Japanese replaces in one construction.
import {
  addDependents,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Dependent } from '../analysis/tree';
import { findProhibition, getActorCase, hasDependent, isNonVolitional } from '../clause-queries';
import { AVERSION, DESIRE, OFFER, SUGGESTION } from '../grammar/modals';
import { ADVERBIAL_VERBS } from '../grammar/verb-complements';
import { HARMFUL_VERBS, TREATMENT_VERBS } from '../grammar/viewpoint-verbs';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  mergeClauses,
  PLAIN_NEGATOR,
  removeDependents,
  replaceDependent,
  replaceVerb,
  withoutSubject,
  withSense,
  type Rewrite,
} from './editing';

const INTRANSITIVE = { particle: null, isTransitive: false };
/** The sense that a root has with a duration. */
const DURATION_SENSES = new Map<string, LexiconSense>([
  ['abot', { ja: 'かかる', reading: 'かかる', wordClass: 'godan', ...INTRANSITIVE }],
  ['huli', { ja: '遅れる', reading: 'おくれる', wordClass: 'ichidan', ...INTRANSITIVE }],
]);
const MAKE_SURE: LexiconSense = {
  ja: '確かめる',
  reading: 'たしかめる',
  wordClass: 'ichidan',
  particle: null,
};
const BY_MISTAKE: LexiconSense = { ja: 'うっかり', reading: 'うっかり', wordClass: 'noun', particle: null };

/** "Aabutin ng isang oras" takes an hour, and "mahuhuli ng isang oras" is an hour late. */
export const selectDurationSense: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const sense = DURATION_SENSES.get(verb?.entry.root ?? '');
  // With sa or nang, the time is a duration only for an event.
  const obliques = hasClass(getSubject(clause), 'event') ? listDependents(clause, 'oblique') : [];
  const [first] = [...listArguments(clause, 'ng'), ...obliques];
  if (!verb || !sense || first?.phrase.head.type !== 'amount' || !hasClass(first.phrase, 'time'))
    return undefined;
  return replaceVerb(clause, withSense({ ...verb, entry: { ...verb.entry, voice: 'actor' } }, sense));
};

/** "Hindi ko sinasadyang mabasag" denies the intention, and affirms that it happened. */
export const readAsAccident: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [negator] = listDependents(clause, 'negator');
  const [complement] = listDependents(clause, 'complement');
  const action = complement && getVerb(complement.clause);
  if (
    verb?.entry.root !== 'sadya' ||
    !negator ||
    negator.negation === 'prohibitive' ||
    !complement ||
    !action
  )
    return undefined;
  const manner: Dependent = {
    type: 'manner',
    lexeme: { ...verb, steps: [], entry: { ...verb.entry, pos: 'adverb', senses: [BY_MISTAKE] } },
  };
  const dependents = clause.dependents.filter((each) => each !== negator && each !== complement);
  return mergeClauses(clause, [...dependents, manner], {
    ...complement.clause,
    predicate: { type: 'verb', lexeme: { ...action, steps: ['completed'] } },
  });
};

/** In "Nagmadali siyang umuwi", the first verb says how the second is done, and gives it its aspect. */
export const readVerbAsManner: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const adverb = ADVERBIAL_VERBS.get(verb?.entry.senses[0].ja ?? '');
  const [complement] = listDependents(clause, 'complement');
  const action = complement && getVerb(complement.clause);
  if (!verb || !adverb || !action) return undefined;
  // In "nagmamadaling nagbihis", the second verb has the aspect.
  const hasOwnAspect = getAspect(action) === 'completed';
  if (!hasOwnAspect && !isInfinitiveClause(complement.clause)) return undefined;
  if (isNegated(clause) || isNegated(complement.clause)) return undefined;
  const hasActorSubject = verb.entry.voice === 'actor' && action.entry.voice !== 'actor';
  const dependents = clause.dependents.map((each): Dependent => {
    if (each === complement) return { type: 'adverb', adverb: { rule: { ja: adverb }, span: verb.span } };
    const isActor = each.type === 'argument' && each.phrase === getSubject(clause) && hasActorSubject;
    return isActor ? { ...each, case: 'ng' } : each;
  });
  const steps = verb.steps.filter((step) => step === 'completed' || step === 'ongoing' || step === 'future');
  return mergeClauses(
    clause,
    dependents,
    replaceVerb(complement.clause, hasOwnAspect ? action : { ...action, steps }),
  );
};

/** "Bakit hindi mo tawagan?" suggests doing it, where the completed aspect would ask for a reason. */
export const readAsSuggestion: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const why = listDependents(clause, 'adverb').find(({ adverb }) => adverb.span.key === 'bakit');
  const [negator] = listDependents(clause, 'negator');
  if (!verb || !why || !negator || hasDependent(clause, 'modal')) return undefined;
  const isDeliberate = ['infinitive', 'unmarked'].includes(getAspect(verb)) && !isNonVolitional(verb);
  const actor = listArguments(clause, getActorCase(verb))
    .map(({ phrase }) => getPronoun(phrase))
    .find((pronoun) => pronoun?.person === 2 || pronoun?.isInclusive);
  if (!isDeliberate || !actor) return undefined;
  // With tayo it is an invitation, which is a negative question in Japanese: 休みませんか.
  if (actor.isInclusive) return replaceVerb(removeDependents(clause, why), { ...verb, steps: ['future'] });
  // An -um- verb may be completed, and a ma- verb is not done at will.
  if (verb.entry.affixClass === 'ma' || verb.entry.affixClass === 'um') return undefined;
  const suggestion: Dependent = { type: 'modal', modal: { rule: SUGGESTION, span: why.adverb.span } };
  return removeDependents(replaceDependent(clause, why, suggestion), negator);
};

/** "Gusto mo bang tulungan kita?" offers to do it: 手伝いましょうか. */
export const readAsOffer: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const desire = listDependents(clause, 'modal').find(({ modal }) => modal.rule === DESIRE);
  const experiencer = listArguments(clause, 'ng').find(({ isExperiencer }) => isExperiencer);
  if (!verb || !desire || !experiencer || getPronoun(experiencer.phrase)?.person !== 2) return undefined;
  const isSpeakerActor = listArguments(clause, getActorCase(verb)).some(
    ({ phrase }) => getPronoun(phrase)?.person === 1,
  );
  if (!isSpeakerActor || !clause.enclitics.includes('ba') || isNegated(clause)) return undefined;
  const offer: Dependent = { ...desire, modal: { ...desire.modal, rule: OFFER } };
  return removeDependents(replaceDependent(clause, desire, offer), experiencer);
};

/** "Huwag mong hayaang mabasa ang sugat" asks to make sure that it does not happen: 傷が濡れないようにしてください. */
export const readAsPrevention: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const prohibition = findProhibition(clause);
  const [complement] = listDependents(clause, 'complement');
  if (!verb || !/^(hayaan|pabayaan)$/.test(verb.entry.tl) || !prohibition || !complement) return undefined;
  if (
    !getSubject(complement.clause) ||
    !isInfinitiveClause(complement.clause) ||
    isNegated(complement.clause)
  )
    return undefined;
  const prevented = addDependents(complement.clause, PLAIN_NEGATOR);
  const request = replaceDependent(clause, prohibition, { type: 'request' });
  return replaceVerb(replaceDependent(request, complement, { ...complement, clause: prevented }), {
    ...verb,
    entry: { ...verb.entry, senses: [MAKE_SURE] },
  });
};

/** In "Ayaw kong maturukan" and "Ayaw kong saktan ng amo", the modal's experiencer is the missing ang phrase. */
export const makeExperiencerUndergo: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [experiencer, agent] = listArguments(clause, 'ng');
  if (!verb || verb.entry.voice === 'actor' || !experiencer?.isExperiencer || getSubject(clause))
    return undefined;
  const { ja } = verb.entry.senses[0];

  const isUndergone = agent
    ? HARMFUL_VERBS.has(ja) && isAnimate(agent.phrase) && !getPronoun(agent.phrase)
    : ja === '手術する' || (isNonVolitional(verb) && (HARMFUL_VERBS.has(ja) || TREATMENT_VERBS.has(ja)));
  if (!isUndergone) return undefined;
  const undergoing = replaceDependent(clause, experiencer, {
    ...experiencer,
    case: 'ang',
    isExperiencer: false,
  });
  return replaceVerb(undergoing, { ...verb, steps: ['ability'] });
};

/** A thing has no will, so "Ayaw gumana ng makina" is plain negation: 機械が動きません. */
export const readRefusalAsFailure: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const refusal = listDependents(clause, 'modal').find(({ modal }) => modal.rule === AVERSION);
  const thing = listArguments(clause, 'ng').find(({ isExperiencer }) => isExperiencer);
  if (!verb || !refusal || !thing || isNegated(clause) || getSubject(clause)) return undefined;
  if (isAnimate(thing.phrase) || hasClass(thing.phrase, 'organization') || thing.phrase.head.type !== 'word')
    return undefined;
  const negated = replaceDependent(clause, refusal, PLAIN_NEGATOR);
  const subject = createArgument('ang', { ...thing.phrase, isFocused: true });
  return replaceVerb(replaceDependent(negated, thing, subject), { ...verb, steps: ['future'] });
};

/** "Huwag mag-atubiling magtanong" asks for the second verb: 遠慮なく質問してください. */
export const readAsEncouragement: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const prohibition = findProhibition(clause);
  const [complement] = listDependents(clause, 'complement');
  if (
    !verb ||
    !/^(mag-atubili|mag-alangan|mag-alinlangan|mahiya)$/.test(verb.entry.tl) ||
    !prohibition ||
    !complement
  )
    return undefined;
  if (!isInfinitiveClause(complement.clause)) return undefined;
  const adverb: Dependent = {
    type: 'adverb',
    adverb: { rule: { ja: '遠慮なく=えんりょなく' }, span: verb.span },
  };
  const request = replaceDependent(
    replaceDependent(clause, prohibition, { type: 'request' }),
    complement,
    adverb,
  );
  return mergeClauses(clause, withoutSubject(request), complement.clause);
};
