import { hasFlag, type Aspect } from '../lexicon';
import { getMood, type Clause } from '../transfer/clause-model';
import { hasArgument, hasFeature, type PredicateLayer } from '../tree';
import { hasModifier, isPlanned } from './non-past';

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

/** 動かなくなった and 話せるようになった tell how things are now. */
function describesChange({ predicate, options, context }: Clause): boolean {
  return predicate.clitics.includes('na') && options.position === 'main' && !context.isImpersonal;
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
  // 届いていない is "hindi dumarating": the event is still awaited.
  if (layer.isProgressive)
    return index === 0 && !layer.isNegative && describesResult(clause) ? 'completed' : 'ongoing';
  if (layer.isPast && !governor && describesChange(clause)) return 'ongoing';
  if (layer.isPast || (governor?.isPast && governor.modal?.attachment === 'linked')) return 'completed';
  if (governor?.isProgressive) return 'ongoing';
  return form ?? (isPlanned(clause) ? 'future' : 'ongoing');
}
