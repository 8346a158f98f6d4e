import type { WordClass } from '@/lib/dictionary/entry';

import {
  ABOUT_TO,
  ADVICE,
  afterClause,
  afterVerb,
  CAN,
  HAD_BETTER,
  LIKELY_TO,
  MAY,
  MUST,
  MUST_NOT,
  POSSIBLY,
  SHOULD,
  THINK,
  WANT,
  WANT_OTHER,
  type Auxiliary,
} from './auxiliaries';
import { createTable, type Notation } from './table';

export interface Modal {
  affirmative: Auxiliary;
  /** For hindi before the modal. By default `affirmative` is negated. */
  negated?: Auxiliary;
  /** For hindi after the modal. By default `affirmative` follows the negative verb. */
  beforeNegation?: Auxiliary;
  /** In a question whose actor is not the listener, and one whose actor is. */
  permission?: Auxiliary;
  request?: Auxiliary;
  negativeRequest?: Auxiliary;
  /** For an actor other than the modal's own: gusto kong kumain ka. */
  otherActor?: Auxiliary;
  /** For a statement about somebody else's feelings, which Japanese reports as behaviour. */
  thirdPerson?: Auxiliary;
  /** For a statement in talk, as opposed to a notice. */
  spoken?: Auxiliary;
  /** For a statement in talk whose actor is the listener. */
  listener?: Auxiliary;
  /** For advice in talk without po, as opposed to a rule. */
  casual?: Auxiliary;
  /** For a verb whose event is still to come. */
  prospective?: Auxiliary;
  /** In a question with a question word, which asks for advice. */
  advice?: Auxiliary;
  /** For a noun or an adjective. */
  descriptive?: Auxiliary;
  /** For a completed verb: dapat nagdala ka. */
  unfulfilled?: Auxiliary;
  /** For hindi on both sides of the modal. */
  betweenNegations?: Auxiliary;
  /** For a predicate that nobody controls, such as an adjective or mahulog. */
  involuntary?: Auxiliary;
  /** Replaces `involuntary` for a verb in a notice, which says what sometimes happens. */
  generic?: Auxiliary;
  /** Its translation with a noun and no verb: gusto ko ng kape. */
  predicate?: { ja: Notation; wordClass: WordClass; particle: Notation };
  /** Whether it belongs to notices, and so keeps ことができる in a short sentence too. */
  isFormal?: boolean;
  /** Whether it takes a ng phrase of its own. */
  hasExperiencer?: boolean;
  /** Whether it comments on a whole clause, which keeps its own tense, rather than govern an infinitive. */
  isEvidential?: boolean;
  adverb?: Notation;
  /** For the word-by-word view, where the suffix of `affirmative` would not say it. */
  gloss?: Notation;
  cost?: number;
}

function createReportModal(verb: Notation): Modal {
  return { affirmative: afterClause('plain', ` と ${verb}`, 'ichidan'), isEvidential: true, cost: 0.3 };
}

export const SUGGESTION: Modal = { affirmative: afterClause('conditional', ' どう', 'noun') };
export const DESIRE: Modal = {
  affirmative: WANT,
  beforeNegation: { ...WANT, isNegative: true },
  otherActor: WANT_OTHER,
  thirdPerson: afterVerb('continuative', 'たがっている', 'ichidan'),
  predicate: { ja: '好き=すき', wordClass: 'na-adjective', particle: 'が' },
  hasExperiencer: true,
};
/** The speaker's offer, which a question ends with ましょうか in place of an auxiliary. */
export const OFFER: Modal = { affirmative: WANT_OTHER, gloss: 'ましょうか' };
/** An invitation is a negative question: 行きませんか. */
export const INVITATION: Modal = { affirmative: WANT, gloss: 'ませんか', hasExperiencer: true };
export const PREFERENCE: Modal = {
  affirmative: afterVerb('dictionary', ' 方=ほう が いい', 'i-adjective'),
  hasExperiencer: true,
};
export const AVERSION: Modal = {
  gloss: 'たくない',
  affirmative: { ...WANT, isNegative: true },
  otherActor: { ...WANT_OTHER, isNegative: true },
  thirdPerson: afterVerb('volitional', ' と する', 'suru', true),
  predicate: { ja: '嫌い=きらい', wordClass: 'na-adjective', particle: 'が' },
  hasExperiencer: true,
};
export const INTENTION: Modal = {
  affirmative: afterVerb('dictionary', ' つもり', 'noun'),
  negated: afterVerb('dictionary', ' つもり は ある', 'godan', true),
  hasExperiencer: true,
  cost: 0.5,
};
export const COMPLETION: Modal = {
  affirmative: { ...afterVerb('continuative', '終わる=おわる', 'godan'), isPast: true },
  negated: afterVerb('continuative', '終わっている=おわっている', 'ichidan', true),
  hasExperiencer: true,
};
export const HOPE: Modal = {
  gloss: 'といいな',
  affirmative: afterClause('plain', ' と いい', 'i-adjective'),
  isEvidential: true,
};
export const DISBELIEF: Modal = {
  affirmative: afterClause('attributive', ' はず が ある', 'godan', true),
  isEvidential: true,
};
export const HEARSAY: Modal = {
  affirmative: afterClause('plain', ' そう', 'na-adjective'),
  isEvidential: true,
};
const APPEARANCE: Modal = {
  affirmative: afterClause('attributive', ' よう', 'na-adjective'),
  prospective: LIKELY_TO,
  isEvidential: true,
};
export const LOOK: Modal = {
  ...APPEARANCE,
  descriptive: afterClause('attributive', ' よう に 見える=みえる', 'ichidan'),
};
export const SKILL: Modal = {
  affirmative: CAN,
  predicate: { ja: 'できる', wordClass: 'ichidan', particle: 'が' },
};
const PERMISSION: Modal = {
  affirmative: CAN,
  beforeNegation: afterVerb('negativeStem', 'なくても いい', 'i-adjective'),
  permission: MAY,
  listener: MAY,
  betweenNegations: MUST,
  request: afterVerb('te', ' もらえる', 'ichidan'),
  negativeRequest: afterVerb('negative', 'で もらえる', 'ichidan'),
  involuntary: POSSIBLY,
  predicate: { ja: '大丈夫=だいじょうぶ', wordClass: 'na-adjective', particle: 'で' },
};

export const MODALS = createTable<Modal>({
  'gusto|nais|ibig|want': DESIRE,
  'gustong-gusto|gustung-gusto|gusto na gusto': {
    ...DESIRE,
    adverb: 'とても',
    predicate: { ja: '大好き=だいすき', wordClass: 'na-adjective', particle: 'が' },
  },
  'ayaw|ayaw na ayaw': AVERSION,
  hilig: {
    affirmative: afterVerb('dictionary', ' の が 好き=すき', 'na-adjective'),
    hasExperiencer: true,
    cost: 0.5,
  },
  'kailangan|kinakailangan|kakailanganin|kailanganin|need': {
    affirmative: afterVerb('dictionary', ' 必要=ひつよう が ある', 'godan'),
    spoken: MUST,
    negated: afterVerb('dictionary', ' 必要=ひつよう は ある', 'godan', true),
    beforeNegation: MUST_NOT,
    predicate: { ja: '必要=ひつよう', wordClass: 'na-adjective', particle: 'が' },
    hasExperiencer: true,
  },
  kinailangan: {
    gloss: '必要=ひつよう だった',
    affirmative: { ...MUST, isPast: true },
    negated: { ...afterVerb('dictionary', ' 必要=ひつよう は ある', 'godan', true), isPast: true },
    hasExperiencer: true,
  },
  'dapat|nararapat|marapat': {
    affirmative: MUST,
    casual: SHOULD,
    unfulfilled: SHOULD,
    gloss: 'べき',
    advice: ADVICE,
    negated: MUST_NOT,
    beforeNegation: MUST_NOT,
    permission: SHOULD,
  },
  puwede: PERMISSION,
  maaari: {
    ...PERMISSION,
    isFormal: true,
    generic: afterClause('attributive', ' こと が ある', 'godan'),
    beforeNegation: afterVerb('negative', ' 場合=ばあい が ある', 'godan'),
  },
  bawal: {
    gloss: '禁止=きんし',
    affirmative: MUST_NOT,
    negated: MAY,
    predicate: { ja: '禁止=きんし', wordClass: 'noun', particle: 'は' },
  },
  kaya: {
    affirmative: CAN,
    predicate: { ja: 'できる', wordClass: 'ichidan', particle: 'が' },
    hasExperiencer: true,
    cost: 0.8,
  },
  marunong: SKILL,
  'mas mabuti|mas mabuti pa|mas maganda|mas mainam|mas maigi|mabuti pa|mas makabubuti': {
    affirmative: HAD_BETTER,
    listener: HAD_BETTER,
    beforeNegation: afterVerb('negative', ' ほう が いい', 'i-adjective'),
    cost: 0.5,
  },
  tapos: COMPLETION,
  'balak|plano': INTENTION,
  'muntik|muntikan|kamuntik': {
    affirmative: ABOUT_TO,
    adverb: 'もう 少し=すこし で',
  },
  baka: {
    gloss: 'かもしれない',
    affirmative: afterClause('bare', ' かも しれる', 'ichidan', true),
    isEvidential: true,
  },
  posible: { affirmative: POSSIBLY, isEvidential: true, cost: 0.3 },
  'parang|tila|para bang|animo': APPEARANCE,
  mukha: LOOK,
  'siguro|marahil|malamang|maybe': { affirmative: THINK, adverb: 'たぶん', isEvidential: true },
  'sa tingin ko|sa palagay ko|tingin ko|palagay ko|sa aking palagay|i think|sa opinyon ko': {
    affirmative: THINK,
    isEvidential: true,
  },
  'sa tingin mo|sa palagay mo|tingin mo|palagay mo|sa tingin ninyo|sa palagay ninyo': {
    affirmative: THINK,
    isEvidential: true,
  },
  'pakiramdam ko|feeling ko': {
    affirmative: afterClause('attributive', ' 気=き が する', 'suru'),
    isEvidential: true,
  },
  'balita ko|dinig ko|rinig ko|umano|diumano': HEARSAY,
  'sana|nawa': HOPE,
  'hindi ibig sabihin|hindi ibig sabihin nito': {
    affirmative: afterClause('plain', ' と いう わけ', 'noun', true),
    isEvidential: true,
  },
  // With a linker and no agent, these report what is expected, believed or said.
  'inaasahang|inaasahan na|nakikinitang|nakikinita na': createReportModal('予想される=よそうされる'),
  'tinatayang|tinataya na|tinatantiyang': createReportModal('推定される=すいていされる'),
  'pinaniniwalaang|pinaniniwalaan na|ipinapalagay na': createReportModal('考えられている=かんがえられている'),
  sinasabing: createReportModal('言われている=いわれている'),
  'iniulat na|naiulat na|napabalitang|napaulat na': createReportModal('報じられている=ほうじられている'),
});

/** Enclitics that act as modals. */
export const ENCLITIC_MODALS = createTable<Modal>({ raw: HEARSAY, 'yata|ata': APPEARANCE });

export type Negation = 'plain' | 'emphatic' | 'prohibitive';

export const NEGATORS = createTable<Negation>({
  hindi: 'plain',
  'hinding-hindi|hinding hindi': 'emphatic',
  huwag: 'prohibitive',
});

/** Words that make the clause a request. */
export const REQUEST_WORDS = createTable<true>({
  'mangyari|mangyaring|please|paki|pakiusap|maaari lang|maaari lang na': true,
});
