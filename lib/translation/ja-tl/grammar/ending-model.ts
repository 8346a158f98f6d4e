import type { Mood, PredicateFeature } from '../tree';
import type { Modal } from './modals';

/** What an auxiliary or a sentence-final particle adds to a predicate. An empty ending adds nothing. */
export interface Ending {
  /** Opens a new layer, to which the other fields and later endings apply. */
  modal?: Modal;
  isNegative?: boolean;
  /** Negates the layer that `modal` governs, where `isNegative` negates the modal. */
  negatesVerb?: boolean;
  isPast?: boolean;
  isProgressive?: boolean;
  isQuestion?: boolean;
  isAgentless?: boolean;
  mood?: Mood;
  feature?: PredicateFeature;
  clitic?: string;
  /** Whether the pattern only looks like an ending, and holds a noun or a verb of its own. */
  isFalseMatch?: boolean;
}
