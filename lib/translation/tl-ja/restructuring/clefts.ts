// Clefts, whose relative clause is the real statement.
import {
  addDependents,
  createNounPhrase,
  getAspect,
  getHeadLexeme,
  getPronoun,
  getVerb,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  namesAction,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import { hasDependent } from '../clause-queries';
import { createTable, type Notation } from '../grammar/table';
import { createArgument, mergeClauses, replaceDependent, withoutSubject, type Rewrite } from './editing';

/** "Ikaw ba ang tumawag?" asks who it was, and keeps its cleft: 電話したのはあなたですか. */
function identifiesActor(clause: Clause, focus: NounPhrase, inner: Clause): boolean {
  const verb = getVerb(inner);
  return (
    getPronoun(focus)?.person !== undefined &&
    verb !== undefined &&
    ['completed', 'unmarked'].includes(getAspect(verb)) &&
    !hasDependent(inner, 'modal') &&
    clause.dependents.length === 1 &&
    clause.enclitics.every((enclitic) => enclitic === 'ba' || enclitic === 'po')
  );
}

/** An infinitive with mo is a command rather than the name of an action: Ito ang inumin mo. */
function hasListenerAgent(clause: Clause): boolean {
  return listArguments(clause, 'ng').some(({ phrase }) => getPronoun(phrase)?.person === 2);
}

/** ilan counts people when it stands for those who do something: Ilan ang pupunta? */
function countActors(focus: NounPhrase, subject: NounPhrase): NounPhrase {
  const { head } = focus;
  return head.type === 'amount' && !head.unit && hasClass(subject, 'person')
    ? { ...focus, head: { ...head, unit: { counter: '人=にん', semanticClass: 'person' } } }
    : focus;
}

/** "Ano ang binili mo?" and "Ako ang bumili" → 何を買いましたか, 私が買いました. */
export const undoCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (
    predicate.type !== 'nominal' ||
    subject?.phrase.head.type !== 'relative' ||
    subject.isTopic ||
    (namesAction(subject.phrase.head.clause) &&
      !hasListenerAgent(subject.phrase.head.clause) &&
      !isAnimate(predicate.phrase) &&
      !isQuestionPhrase(predicate.phrase))
  )
    return undefined;
  if (subject.phrase.modifiers.length > 0 || isNegated(clause)) return undefined;
  const { phrase } = predicate;

  const inner = subject.phrase.head.clause;
  // "Ito ang binili ko" keeps its form, since it points at something.
  if (
    getPronoun(phrase)?.attributive ||
    (inner.predicate.type === 'adjective' && !isQuestionPhrase(phrase) && !isAnimate(phrase))
  )
    return undefined;
  if (identifiesActor(clause, phrase, inner)) return undefined;
  const enclitics = clause.enclitics.filter(
    (enclitic) => enclitic === 'lang' && !clause.enclitics.includes('na'),
  );
  return mergeClauses(
    clause,
    [
      ...withoutSubject(clause),
      createArgument('ang', {
        ...countActors(phrase, subject.phrase),
        isFocused: true,
        enclitics: [...(phrase.enclitics ?? []), ...enclitics],
      }),
    ],
    inner,
  );
};

/** After a conjunction, the pronoun of "kaya kayo ang magbabayad" is parsed as the subject, but is the focus. */
export const refocusPronoun: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (
    predicate.type !== 'nominal' ||
    predicate.phrase.head.type !== 'relative' ||
    !subject ||
    subject.isTopic ||
    !getPronoun(subject.phrase)?.person
  )
    return undefined;
  return {
    ...replaceDependent(clause, subject, { ...subject, phrase: predicate.phrase }),
    predicate: { ...predicate, phrase: subject.phrase },
  };
};

const ORDINAL_ADVERBS = createTable<Notation>({ una: '最初=さいしょ に', huli: '最後=さいご に' });

/** In "Ako ang huling umalis", huli says when the action was done: 最後に出たのは私です. */
export const readOrdinalAsAdverb: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  const ordinal = getHeadLexeme(subject?.phrase);
  const ja = ORDINAL_ADVERBS.get(ordinal?.entry.tl ?? '');
  const [action, other] = subject?.phrase.modifiers ?? [];
  if (clause.predicate.type !== 'nominal' || !subject || !ordinal || !ja) return undefined;
  if (other || action?.type !== 'relative' || !getVerb(action.clause)) return undefined;
  const ordered = addDependents(action.clause, {
    type: 'adverb',
    adverb: { rule: { ja }, span: ordinal.span },
  });
  return replaceDependent(clause, subject, {
    ...subject,
    phrase: createNounPhrase({ type: 'relative', clause: ordered }),
  });
};
