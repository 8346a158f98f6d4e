import type { Aspect } from '../lexicon';

/** A Tagalog word that governs the main verb, for a Japanese auxiliary construction. */
export interface Modal {
  /** A fixed word, or the forms of a verb. */
  tl: string | Record<Aspect, string>;
  /** Replaces `tl` before a verb in an object voice: "sinimulan niyang basahin". */
  objectVoice?: Record<Aspect, string>;
  /** Replaces "hindi" and `tl`. */
  negative?: string;
  /** Replaces `tl` and the question particle in a question. */
  question?: string;
  /** The wordings that hold a po, for a sentence that takes one. */
  respectful?: { tl?: string; question?: string };
  /** A `linked` word takes the clitics and a linker (gusto kong kumain); an `opener` takes neither. */
  attachment: 'linked' | 'opener';
  /** The aspect of the governed verb; its own tense when absent. */
  aspect?: Aspect;
  /** Whether the subject takes ng, as with gusto. */
  hasGenitiveSubject?: boolean;
  /** Whether the modal also governs an earlier て clause: 行って聞きたい. */
  coversSequence?: boolean;
  /** Whom an omitted subject means, when it is not the speaker of a statement and the listener of a question. */
  impliedSubject?: 'reversed' | 'none';
}

function parseForms(forms: string): Record<Aspect, string> {
  const [infinitive = '', completed = '', ongoing = '', future = ''] = forms.split(' ');
  return { infinitive, completed, ongoing, future };
}

function defineVerb(forms: string, hasGenitiveSubject = false): Modal {
  return { tl: parseForms(forms), attachment: 'linked', aspect: 'infinitive', hasGenitiveSubject };
}

function definePseudoVerb(tl: string, hasGenitiveSubject = false, negative?: string): Modal {
  return {
    tl,
    negative,
    attachment: 'linked',
    aspect: 'infinitive',
    hasGenitiveSubject,
    coversSequence: true,
  };
}

export const MODALS = {
  desire: definePseudoVerb('gusto', true, 'ayaw'),
  obligation: definePseudoVerb('kailangan', true),
  necessity: { ...definePseudoVerb('kailangan', true), impliedSubject: 'none' },
  exemption: { ...definePseudoVerb('kailangan', true), impliedSubject: 'reversed' },
  advice: { ...definePseudoVerb('dapat'), impliedSubject: 'reversed' },
  permission: { ...definePseudoVerb('puwede'), impliedSubject: 'reversed' },
  option: { ...definePseudoVerb('hindi sapilitan pero puwede'), impliedSubject: 'reversed' },
  acceptance: { tl: 'puwede', attachment: 'linked', impliedSubject: 'none' },
  prohibition: { ...definePseudoVerb('bawal'), impliedSubject: 'none' },
  possibility: definePseudoVerb('maaari'),
  intention: definePseudoVerb('balak', true),
  schedule: definePseudoVerb('nakatakda'),
  ease: { ...definePseudoVerb('madali'), coversSequence: false, impliedSubject: 'none' },
  difficulty: { ...definePseudoVerb('mahirap'), coversSequence: false, impliedSubject: 'none' },
  compulsion: defineVerb('mapilitan napilitan napipilitan mapipilitan'),
  tendency: definePseudoVerb('madalas'),
  restraint: defineVerb('mapigilan napigilan mapigilan mapigilan', true),
  leave: defineVerb('payagan pinayagan pinapayagan papayagan'),
  attempt: defineVerb('subukan sinubukan sinusubukan susubukan', true),
  decision: {
    ...defineVerb('magpasya nagpasya nagpapasya magpapasya'),
    objectVoice: parseForms('pagpasyahan napagpasyahan pinagpapasyahan pagpapasyahan'),
  },
  beginning: {
    ...defineVerb('magsimula nagsimula nagsisimula magsisimula'),
    objectVoice: parseForms('simulan sinimulan sinisimulan sisimulan'),
  },
  completion: defineVerb('matapos natapos natatapos matatapos'),
  forgetting: defineVerb('kalimutan nakalimutan nakakalimutan makakalimutan', true),
  care: defineVerb('siguraduhin siniguro sinisiguro sisiguraduhin', true),
  neglect: { ...defineVerb('hayaan hinayaan hinahayaan hahayaan', true), aspect: 'ongoing' },
  continuation: { tl: 'patuloy', attachment: 'linked' },
  repetition: { tl: 'muli', attachment: 'linked' },
  habit: { tl: 'palagi', attachment: 'linked', aspect: 'ongoing' },
  occasion: {
    tl: 'maaari',
    negative: 'hindi kailanman',
    attachment: 'linked',
    aspect: 'infinitive',
    impliedSubject: 'none',
  },
  certainty: { tl: 'siguradong', attachment: 'opener' },
  expectation: { tl: 'malamang', negative: 'imposible', attachment: 'linked' },
  pretence: { ...defineVerb('magkunwari nagkunwari nagkukunwari magkukunwari'), aspect: undefined },
  nearMiss: definePseudoVerb('muntik na'),
  companion: { tl: 'sino ang kasama', attachment: 'linked', hasGenitiveSubject: true },
  imminence: definePseudoVerb('malapit na'),
  recommendation: {
    tl: 'mas mabuting',
    coversSequence: true,
    attachment: 'opener',
    aspect: 'infinitive',
    impliedSubject: 'reversed',
  },
  wish: { tl: 'sana', attachment: 'opener', aspect: 'infinitive' },
  goodWish: { tl: 'sana', attachment: 'opener', aspect: 'infinitive', impliedSubject: 'reversed' },
  wishOfOther: {
    tl: 'gusto kong',
    question: 'gusto mo bang',
    respectful: { question: 'gusto po ba ninyong' },
    negative: 'ayaw kong',
    coversSequence: true,
    attachment: 'opener',
    aspect: 'infinitive',
    impliedSubject: 'reversed',
  },
  reportedWish: {
    tl: 'hinihiling daw na',
    attachment: 'opener',
    aspect: 'infinitive',
    impliedSubject: 'reversed',
  },
  thanks: {
    tl: 'salamat at',
    respectful: { tl: 'salamat po at' },
    attachment: 'opener',
    aspect: 'completed',
    impliedSubject: 'reversed',
  },
  apology: {
    tl: 'pasensiya na at',
    respectful: { tl: 'pasensiya na po at' },
    attachment: 'opener',
    aspect: 'completed',
  },
  relief: { tl: 'mabuti at', attachment: 'opener', aspect: 'completed' },
  regret: { tl: 'sana', attachment: 'opener', aspect: 'completed' },
  chance: { tl: 'baka', attachment: 'opener' },
  risk: {
    tl: 'may posibilidad na',
    negative: 'walang posibilidad na',
    attachment: 'opener',
    aspect: 'infinitive',
  },
  danger: {
    tl: 'may panganib na',
    negative: 'walang panganib na',
    attachment: 'opener',
    aspect: 'infinitive',
  },
  appearance: { tl: 'mukhang', attachment: 'opener' },
  resemblance: { tl: 'parang', attachment: 'opener' },
  generalisation: { tl: 'ibig sabihin ay', negative: 'hindi ibig sabihin na', attachment: 'opener' },
  explanation: { tl: 'dahil', negative: 'hindi naman sa', attachment: 'opener' },
  falseBelief: { tl: 'akala ko,', attachment: 'opener', aspect: 'completed' },
  lateness: { tl: 'huli na kapag', attachment: 'opener', aspect: 'completed', impliedSubject: 'none' },
  truth: { tl: 'totoong', negative: 'hindi totoong', attachment: 'opener' },
  doubleNegation: { tl: 'hindi naman sa', attachment: 'opener' },
  extent: {
    tl: 'umaabot sa puntong',
    negative: 'hindi naman umaabot sa puntong',
    attachment: 'opener',
    aspect: 'infinitive',
    impliedSubject: 'none',
  },
  futility: { tl: 'walang saysay na', attachment: 'opener', aspect: 'infinitive', impliedSubject: 'none' },
  uncertainty: { tl: 'masasabing', negative: 'hindi masasabing', attachment: 'opener' },
  reason: { tl: 'dahil', attachment: 'opener' },
  report: { tl: 'sinasabing', attachment: 'opener' },
  belief: { tl: 'pinaniniwalaang', attachment: 'opener' },
} satisfies Record<string, Modal>;
