import { hasHeadClass, isAnimatePhrase } from '../semantics';
import { getHeadWord, replaceDependent, type Phrase } from '../tree';

/** The 何か of 何か飲んでいる薬 and the 誰か of 誰か話せる人 announce the noun, and have no role in its relative clause. */
export function dropAnnouncingIndefinite(phrase: Phrase): Phrase | null {
  const clause = phrase.dependents.find(({ predicate, isAdnominal }) => predicate && isAdnominal);
  const [first, ...others] = clause?.dependents ?? [];
  if (!clause || !first || first.marker || hasHeadClass(phrase, 'time')) return null;
  const indefinite = isAnimatePhrase(phrase) ? /^(誰か|だれか|どなたか)$/ : /^(何か|なにか|どこか)$/;
  return indefinite.test(getHeadWord(first).surface)
    ? replaceDependent(phrase, clause, { ...clause, dependents: others })
    : null;
}
