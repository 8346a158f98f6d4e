import type { DerivationStep } from '@/lib/dictionary/types';

import {
  BOUND_STATES,
  DEINFLECTION_RULES,
  type DeinflectionRule,
  type InflectionState,
} from './deinflection-rules';

export interface Deinflection {
  /** A possible dictionary form. It is a word only if the dictionary has it in the class `state`. */
  text: string;
  state: InflectionState;
  /** From `text` to the inflected form. */
  steps: DerivationStep[];
}

const MAXIMUM_STEP_COUNT = 6;
const boundStates = new Set<InflectionState>(BOUND_STATES);
const rulesByState = new Map<InflectionState, DeinflectionRule[]>();

/** Lists the dictionary forms that hiragana-folded `text` may be an inflection of, shortest chain first. */
export function deinflectJapanese(text: string): Deinflection[] {
  const candidates: Deinflection[] = [{ text, state: 'surface', steps: [] }];
  // The loop also visits the candidates that it appends.
  for (const candidate of candidates) {
    if (candidate.steps.length >= MAXIMUM_STEP_COUNT) continue;
    for (const { step, ending, baseEnding, baseState } of getRules(candidate.state)) {
      if (!candidate.text.endsWith(ending)) continue;
      const stem = candidate.text.slice(0, candidate.text.length - ending.length);
      const steps = step ? [step, ...candidate.steps] : candidate.steps;
      if (stem + baseEnding !== '') candidates.push({ text: stem + baseEnding, state: baseState, steps });
    }
  }
  return candidates
    .filter(({ state }) => state !== 'surface' && state !== 'masu' && !boundStates.has(state))
    .sort((first, second) => first.steps.length - second.steps.length);
}

function getRules(state: InflectionState): DeinflectionRule[] {
  const rules =
    rulesByState.get(state) ??
    DEINFLECTION_RULES.filter((rule) =>
      state === 'surface' ? !boundStates.has(rule.state) : rule.state === state,
    );
  rulesByState.set(state, rules);
  return rules;
}
