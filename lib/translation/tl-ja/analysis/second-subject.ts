// An ang phrase after the predicate of a clause that already has a topic: ang bata ay mataas ang lagnat.
import { mapParses, type Chart, type Parse } from './chart';
import { getPronoun, getVerb, hasClass, listArguments, listModifiers } from './features';
import { parseCase } from './noun-phrase';
import type { Argument, Clause, Dependent, NounPhrase } from './tree';

type TopicRole = 'repeated' | 'agent' | 'owner';

const COSTS: Record<TopicRole, number> = { repeated: 2, agent: 1.4, owner: 1.8 };

function getTopicRole(clause: Clause, topic: NounPhrase, subject: NounPhrase): TopicRole | undefined {
  const pronoun = getPronoun(subject);
  if (pronoun && pronoun === getPronoun(topic)) return 'repeated';
  const verb = getVerb(clause);
  const takesAgent = verb ? verb.entry.voice !== 'actor' : clause.predicate.type === 'modal';
  if (takesAgent && listArguments(clause, 'ng').length === 0) return 'agent';
  if (pronoun)
    return pronoun.person === 3 && hasClass(topic, 'person') && !getPronoun(topic) ? 'repeated' : undefined;
  const isOwnable = subject.head.type === 'word' && listModifiers(subject, 'possessor').length === 0;
  return isOwnable ? 'owner' : undefined;
}

function addSubject(clause: Clause, topic: Argument, subject: NounPhrase): Clause {
  const role = getTopicRole(clause, topic.phrase, subject);
  const replaceTopic = (replacement: Dependent): Dependent[] =>
    clause.dependents.map((dependent) => (dependent === topic ? replacement : dependent));
  if (role === 'repeated') return clause;
  if (role === 'agent') {
    const dependents = replaceTopic({ type: 'argument', case: 'ng', phrase: topic.phrase });
    return { ...clause, dependents: [...dependents, { type: 'argument', case: 'ang', phrase: subject }] };
  }
  const modifiers = [{ type: 'possessor', phrase: topic.phrase } as const, ...subject.modifiers];
  return { ...clause, dependents: replaceTopic({ ...topic, phrase: { ...subject, modifiers } }) };
}

/** Parses the second ang phrase, and gives the topic its real role: the agent, or the owner of that phrase. */
export function parseSecondSubject(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  const topic = listArguments(clause, 'ang').find(({ isTopic }) => isTopic);
  if (!topic) return [];
  return mapParses(
    parseCase(chart, position, 'ang'),
    (subject) => addSubject(clause, topic, subject),
    (subject) => {
      const role = getTopicRole(clause, topic.phrase, subject);
      return role ? COSTS[role] : Infinity;
    },
  );
}
