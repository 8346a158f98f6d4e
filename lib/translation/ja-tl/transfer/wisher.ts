import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { MODALS } from '../grammar/modals';
import { hasFeature, hasModal } from '../tree';
import { findArgument, type Clause } from './clause-model';
import { WISHER } from './role-map';

/** 買ってきてほしいものはありますか asks what the listener wants the speaker to do. */
export function asksForWish({ predicate, context, options }: Clause): boolean {
  const isAskedAbout = options.position === 'relative' && context.isAddressed && context.namesOwner === true;
  return isAskedAbout && hasModal(predicate, MODALS.wishOfOther);
}

/** Returns who has the wish of てほしい, when the sentence shows it. Otherwise the speaker has it, or in a question the listener. */
export function findWisher(clause: Clause): NounPhrase | undefined {
  const { predicate, context, options } = clause;
  const statedWisher = findArgument(clause, WISHER)?.nounPhrase ?? options.wisher;
  if (statedWisher) return statedWisher;
  if (asksForWish(clause)) return createPronounPhrase(context.listener);
  const isRelayed = hasFeature(predicate, 'thirdPerson') || predicate.clitics.includes('raw');
  return isRelayed ? createPronounPhrase('siya') : undefined;
}
