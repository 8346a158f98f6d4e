import { LINKS } from '../grammar/links';
import type { Lexeme } from '../lexicon';
import { isAnimatePhrase } from '../semantics';
import { isDirective } from '../transfer/service-statements';
import { getHeadWord, hasFeature, hasParticle, isOrderMood, type Phrase } from '../tree';

const ASKING_VERB: Lexeme = {
  kind: 'verb',
  tl: 'hilingin',
  verb: { affixClass: 'in', root: 'hiling', pivot: 'を' },
  flags: ['speech'],
  isCurated: true,
};

/** 会社に書いてもらってください tells the listener to ask: "Pakihiling sa kumpanya na isulat". */
export function restructureDelegation(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || predicate.isQuestion || !isOrderMood(predicate.mood)) return null;
  const agent = dependents.find((dependent) => hasParticle(dependent, 'に') && isAnimatePhrase(dependent));
  if (!agent || !hasFeature(predicate, 'favourReceived') || predicate.layers.length > 1) return null;
  const isOuter = (dependent: Phrase): boolean =>
    dependent === agent || (dependent.link !== null && !dependent.link.isGoal);
  const task: Phrase = {
    ...phrase,
    link: LINKS.intent,
    dependents: dependents.filter((dependent) => !isOuter(dependent)),
    predicate: {
      ...predicate,
      layers: [{ ...predicate.layers[0], isNegative: false }],
      mood: 'statement',
      features: [],
      clitics: [],
    },
  };
  return {
    ...phrase,
    words: [{ ...getHeadWord(phrase), lemma: '頼む', lexemes: [ASKING_VERB] }],
    dependents: [...dependents.filter(isOuter), task],
    predicate: { ...predicate, features: [] },
  };
}

/** In a rule, 休む場合は診断書を出してもらいます tells what the listener is to do, as ていただきます does. */
export function reinterpretDirective(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || !dependents.some(({ link }) => link?.isOfficial) || !isDirective(phrase)) return null;
  const features = predicate.features.map((feature) =>
    feature === 'favourReceived' ? 'honorific' : feature,
  );
  return { ...phrase, predicate: { ...predicate, features } };
}
