import { attachLinker } from '@/lib/tagalog/linker';

import type { NounPhrase } from '../context';
import { MODALS } from '../grammar/modals';
import { getMood, type Clause, type Head } from '../transfer/clause-model';
import { findWisher } from '../transfer/wisher';
import type { PredicateLayer } from '../tree';
import { selectAspect } from './aspect';
import { createPronounPhrase, markNounPhrase } from './marking';

/** Returns hindi, or huwag in an order. */
export function createNegator(clause: Clause, index: number): Head {
  const isOrder = index === clause.predicate.layers.length - 1 && getMood(clause) !== 'statement';
  return isOrder ? { text: 'huwag', attachment: 'linked' } : { text: 'hindi', attachment: 'host' };
}

/** Returns "gusto niyang" or "ayaw ng guro na". */
function expressWish(wisher: NounPhrase, isNegative: boolean): string {
  const text = `${isNegative ? 'ayaw' : 'gusto'} ${markNounPhrase(wisher, 'ng')}`;
  return wisher.pronoun ? attachLinker(text) : `${text} na`;
}

function listLayerHeads(
  clause: Clause,
  layer: PredicateLayer,
  index: number,
  isObjectVoice: boolean,
): Head[] {
  const { isNegative } = layer;
  if (!layer.modal) return [];
  const modal = clause.options.takesPo ? { ...layer.modal, ...layer.modal.respectful } : layer.modal;
  const { negative, attachment, question } = modal;
  const wisher = findWisher(clause);
  if (layer.modal === MODALS.wishOfOther && wisher && !clause.predicate.isQuestion)
    return [{ text: expressWish(wisher, isNegative), attachment }];
  // A question word takes no ba: "Ano ang gusto mong bilhin ko?"
  if (
    layer.modal === MODALS.wishOfOther &&
    clause.predicate.isQuestion &&
    clause.arguments.some(({ nounPhrase }) => nounPhrase.isQuestion)
  )
    return [{ text: expressWish(createPronounPhrase(clause.context.listener), isNegative), attachment }];
  const tl = (isObjectVoice && modal.objectVoice) || modal.tl;
  if (clause.predicate.isQuestion && question && !isNegative) return [{ text: question, attachment }];
  if (isNegative && negative) return [{ text: negative, attachment }];
  const head = { text: typeof tl === 'string' ? tl : tl[selectAspect(clause, layer, index)], attachment };
  return isNegative ? [createNegator(clause, index), head] : [head];
}

/** Returns the words that govern the main predicate, the outermost first: baka, hindi, puwede. */
export function listAuxiliaryHeads(clause: Clause, isObjectVoice = false): Head[] {
  const { layers, mood, isQuestion } = clause.predicate;
  const heads = layers
    .map((layer, index) => listLayerHeads(clause, layer, index, isObjectVoice))
    .reverse()
    .flat();
  return mood === 'request' && isQuestion ? [{ text: 'puwede', attachment: 'linked' }, ...heads] : heads;
}

/** Whether an auxiliary such as gusto takes the subject as its own ng argument. */
export function hasGenitiveAuxiliary({ predicate }: Clause): boolean {
  return predicate.layers.some(({ modal }) => modal?.hasGenitiveSubject);
}
