import { MODALS } from '../grammar/modals';
import { hasFlag, type Aspect } from '../lexicon';
import { getMood, type Clause } from '../transfer/clause-model';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  isTemporal,
  type PredicateLayer,
} from '../tree';
import { hasModifier, isPlanned } from './non-past';

const BODILY_NEEDS = ['magutom', 'mauhaw', 'antukin'];
const PUNCTUAL_VERB = /^(言う|聞く|盗む|取る|壊す|頼む|注文する|触る|署名する|サインする)$/;

/** Whether ている tells what has happened: 届いている, and the tally 2回受けている. */
function describesResult(clause: Clause): boolean {
  const { lexemes, predicate, context, phrase } = clause;
  const isTally =
    clause.arguments.some(({ nounPhrase }) => / beses( lang)?$/.test(nounPhrase.text)) &&
    !hasModifier(clause, 'habitual') &&
    !hasArgument(phrase, 'に');
  return (
    hasFlag(lexemes[0], 'resultative') || isTally || (hasFeature(predicate, 'passive') && context.isPast)
  );
}

/** 殴っていません and 言っていません deny that something was done. With まだ it is still awaited. */
function deniesAct({ lexemes, predicate, phrase, adverbs }: Clause): boolean {
  const isPunctual = hasFlag(lexemes[0], 'interpersonal') || PUNCTUAL_VERB.test(getHeadWord(phrase).lemma);
  return (
    isPunctual &&
    !hasFlag(lexemes[0], 'stative') &&
    predicate.features.length === 0 &&
    !adverbs.some((adverb) => getHeadLexeme(adverb).tl === 'pa')
  );
}

/** 動かなくなった, 話せるようになった and お腹がすいた tell how things are now. */
function describesChange({ predicate, options, context, lexemes, phrase }: Clause): boolean {
  const isNeed = BODILY_NEEDS.includes(lexemes[0].tl) && !phrase.dependents.some(isTemporal);
  return (isNeed || predicate.clitics.includes('na')) && options.position === 'main' && !context.isImpersonal;
}

/** Returns the aspect of the verb of `predicate.layers[index]`. */
export function selectAspect(clause: Clause, layer: PredicateLayer, index: number): Aspect {
  const { predicate, options } = clause;
  const governor = predicate.layers[index + 1];
  const governedAspect = governor?.modal?.aspect;
  if (governedAspect && !(layer.isPast && governor.modal?.attachment === 'opener'))
    return layer.isProgressive && governor.modal?.attachment === 'opener' ? 'ongoing' : governedAspect;
  if (predicate.mood === 'hortative' && predicate.isQuestion && !governor) return 'future';
  if (governor?.modal?.attachment !== 'opener' && getMood(clause) !== 'statement') return 'infinitive';
  const form = options.form === 'gerund' ? 'infinitive' : options.form;
  if (form === 'infinitive' && !governor) return form;
  if (layer.isProgressive && layer.isNegative && deniesAct(clause)) return 'completed';
  // 届いていない is "hindi dumarating": the event is still awaited.
  if (layer.isProgressive)
    return index === 0 && !layer.isNegative && describesResult(clause) ? 'completed' : 'ongoing';
  if (layer.isPast && !governor && describesChange(clause)) return 'ongoing';
  if (layer.isPast || (governor?.isPast && governor.modal?.attachment === 'linked')) return 'completed';
  // "Baka sumakit" is what may happen.
  if (governor?.modal === MODALS.chance && !hasFeature(predicate, 'potential')) return 'infinitive';
  if (governor?.isProgressive) return 'ongoing';
  return form ?? (isPlanned(clause) ? 'future' : 'ongoing');
}
