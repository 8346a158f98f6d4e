import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { isAnimatePhrase, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasParticle,
  isSequenced,
  type Phrase,
} from '../tree';

const CHILD_NOUN = /子|児童|生徒/;

/** Whether `dependent` shows that someone other than the speaker is made to perform `verb`. */
function indicatesCausee(dependent: Phrase, verb: Phrase): boolean {
  const isChild = hasParticle(dependent, 'を', 'に') && CHILD_NOUN.test(getHeadWord(dependent).surface);
  const isOtherPerson =
    hasParticle(dependent, 'を') &&
    isAnimatePhrase(dependent) &&
    getHeadLexeme(dependent).tl !== 'ako' &&
    !isTransitive(getHeadWord(verb).lexemes);
  // 登校させず、休ませてください has one causee for both verbs.
  const isCausativeClause =
    dependent.predicate !== null &&
    dependent.link?.strength !== 3 &&
    hasFeature(dependent.predicate, 'causative');
  return (
    isChild ||
    isOtherPerson ||
    isCausativeClause ||
    (isSequenced(dependent) && dependent.dependents.some((inner) => indicatesCausee(inner, verb)))
  );
}

/** させてください asks "let me", except in a notice or about someone else: 自宅で待機させてください. */
export function reinterpretCausativeRequest(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || !hasModal(predicate, MODALS.permission) || !hasFeature(predicate, 'humble')) return null;
  const isInstruction = dependents.some(({ link }) => link?.isOfficial || link === LINKS.consequence);
  if (!isInstruction && !dependents.some((dependent) => indicatesCausee(dependent, phrase))) return null;
  return {
    ...phrase,
    predicate: {
      ...predicate,
      layers: [predicate.layers[0]],
      mood: 'request',
      isQuestion: false,
      features: ['causative'],
    },
  };
}
