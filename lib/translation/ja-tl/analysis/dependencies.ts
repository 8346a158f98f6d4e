import type { Phrase } from '../tree';
import { UNGRAMMATICAL_COST } from './attachment';
import { getAttachmentCost } from './attachment-costs';

const BEAM_WIDTH = 4;
/** Even the best tree needed a penalty this high, so the sentence has a shape that the rules do not expect. */
const DOUBTFUL_COST = 8;

/** A phrase that can still take dependents: the next phrase, its head, and so on to the root. */
interface OpenHead {
  phrase: Phrase;
  dependents: Phrase[];
}

interface Dependency {
  dependent: Phrase;
  head: Phrase;
  cost: number;
  next: Dependency | null;
}

/** An analysis of the phrases from one index to the end of the sentence. */
interface Analysis {
  openHeads: OpenHead[];
  firstDependency: Dependency | null;
  totalCost: number;
}

function extendAnalysis(analysis: Analysis, dependent: Phrase, previous: Phrase | undefined): Analysis[] {
  const { openHeads } = analysis;
  return openHeads.map(({ phrase: head, dependents: siblings }, rank) => {
    const isRoot = rank === openHeads.length - 1;
    const cost = getAttachmentCost({
      dependent,
      head,
      previous,
      next: openHeads[0]?.phrase ?? head,
      following: openHeads[rank + 1]?.phrase,
      siblings,
      isAdjacent: rank === 0,
      isRoot,
    });
    return {
      openHeads: [
        { phrase: dependent, dependents: [] },
        { phrase: head, dependents: [dependent, ...siblings] },
        ...openHeads.slice(rank + 1),
      ],
      firstDependency: { dependent, head, cost, next: analysis.firstDependency },
      totalCost: analysis.totalCost + cost + rank,
    };
  });
}

/**
 * Fills in the `dependents` of every phrase and returns the root, which is the last phrase. Japanese
 * dependencies point forward and never cross, so a beam search from the end finds the cheapest tree.
 */
export function attachDependents(phrases: Phrase[]): Phrase | null {
  const root = phrases[phrases.length - 1];
  if (!root) return null;
  let beam: Analysis[] = [
    { openHeads: [{ phrase: root, dependents: [] }], firstDependency: null, totalCost: 0 },
  ];
  for (const [index, dependent] of [...phrases.entries()].reverse().slice(1)) {
    beam = beam
      .flatMap((analysis) => extendAnalysis(analysis, dependent, phrases[index - 1]))
      .sort((left, right) => left.totalCost - right.totalCost)
      .slice(0, BEAM_WIDTH);
  }
  for (let dependency = beam[0]?.firstDependency; dependency; dependency = dependency.next) {
    dependency.head.dependents.push(dependency.dependent);
    dependency.dependent.isIrregular ||=
      (dependency.cost >= DOUBTFUL_COST && dependency.head.predicate !== null) ||
      dependency.cost >= UNGRAMMATICAL_COST;
  }
  return root;
}
