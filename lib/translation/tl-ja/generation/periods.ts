// A period that starts or ends at an event: sa loob ng 14 na araw matapos lumipat.
import type { NounPhrase } from '../analysis/tree';
import type { Notation } from '../grammar/table';
import { CONSUMPTION_VERBS, DEADLINE_VERBS, DURATIVE_VERBS } from '../grammar/verbs';
import type { Frame } from './context';

function getCounterNotation({ head }: NounPhrase): Notation {
  return head.type === 'amount' ? (head.unit?.counter ?? '') : '';
}

/** Whether the predicate holds throughout `period`. Otherwise `period` is its deadline. */
export function lastsThroughPeriod(
  period: NounPhrase,
  governor: Frame['governor'],
  isNegative: boolean,
): boolean {
  if (!governor) return true;
  if (isNegative) return !DEADLINE_VERBS.has(governor.verb);
  // Medicine is taken for days, but within minutes or hours.
  if (governor.verb === '飲む') return !/^(分|時間)=/.test(getCounterNotation(period));
  return DURATIVE_VERBS.has(governor.verb) && !CONSUMPTION_VERBS.has(governor.verb);
}

export function getPeriodSuffix(period: NounPhrase, isLasting: boolean): Notation {
  if (!isLasting) return '以内=いない に';
  return getCounterNotation(period).includes('間=') ? '' : '間=かん';
}
