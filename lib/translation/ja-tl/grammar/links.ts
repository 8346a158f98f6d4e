import type { Aspect } from '../lexicon';
import { createRuleTable } from './rule-table';

/** How a clause joins the predicate that it depends on. */
export interface Link {
  type: 'coordinate' | 'adverbial' | 'quotation' | 'question';
  /** The Tagalog around the clause. */
  template: string;
  /** Replaces `template` when the main clause is in the past. */
  pastTemplate?: string;
  /** Replaces `template` in a notice or a report. */
  formalTemplate?: string;
  position: 'before' | 'after';
  /** A clause attaches across weaker links: 1 is within a clause, and 3 joins near-independent clauses. */
  strength: 1 | 2 | 3;
  /** The aspect of a verb without た or ている; `inherited` takes the main clause's. */
  aspect?: Aspect | 'inherited';
  /** Whether the clause shares the main clause's subject and so omits it. */
  omitsSubject?: boolean;
  /** A conjunction that takes the clitics (bago ka umalis), and so is not in `template`. */
  host?: string;
  /** Whether the clause is the goal of a motion: 買いに行く. */
  isGoal?: boolean;
  /** Whether the link belongs to rules and notices, whose omitted subject is not the speaker. */
  isOfficial?: boolean;
  /** Whether the main predicate is a comparative. */
  isComparison?: boolean;
  /** Whether the main clause holds in no other case, and so opens with "saka lang". */
  isExclusive?: boolean;
  /** Whether the link includes the negation of the main clause, as しか does. */
  holdsNegation?: boolean;
}

function defineLeadingLink(template: string, details: Partial<Link> = {}): Link {
  return { type: 'adverbial', template, position: 'before', strength: 2, ...details };
}

function defineTrailingLink(template: string, details: Partial<Link> = {}): Link {
  return { type: 'adverbial', template, position: 'after', strength: 1, aspect: 'infinitive', ...details };
}

/** Expands "only" after each of `occasions`: ときだけ, 場合に限り. */
function listRestrictions(occasions: string): string {
  const restrictions = ['だけ', 'だけ に', 'に だけ', 'のみ', 'に のみ', 'に 限る', 'に 限る て', 'に 限り'];
  return occasions
    .split('|')
    .flatMap((occasion) => restrictions.map((restriction) => `${occasion} ${restriction}`))
    .join('|');
}

export const LINKS = {
  sequence: defineLeadingLink('{} at', { type: 'coordinate', aspect: 'inherited' }),
  example: defineLeadingLink('{} at', { type: 'coordinate', aspect: 'inherited' }),
  alternative: defineLeadingLink('{} o', { type: 'coordinate', aspect: 'inherited' }),
  disjunction: defineLeadingLink('{} o', { type: 'coordinate', strength: 3 }),
  juxtaposition: defineLeadingLink('{},', { type: 'coordinate', strength: 3 }),
  addition: defineLeadingLink('{}, at', { type: 'coordinate', strength: 3 }),
  contrast: defineLeadingLink('{}, pero', { formalTemplate: '{}, ngunit', type: 'coordinate', strength: 3 }),
  correction: defineLeadingLink('{}, kundi', { type: 'coordinate', strength: 3 }),
  reason: defineLeadingLink('{} kaya', { type: 'coordinate', strength: 3 }),
  cause: defineLeadingLink('dahil {},'),
  condition: defineLeadingLink('kung {},'),
  consequence: defineLeadingLink('kapag {},', { pastTemplate: 'nang {},', aspect: 'completed' }),
  /** と states what always follows. */
  generalCondition: defineLeadingLink('kapag {},', { pastTemplate: 'nang {},', aspect: 'completed' }),
  replacement: defineLeadingLink('sa halip na {},', { aspect: 'infinitive', omitsSubject: true }),
  escalation: defineLeadingLink('hindi lang sa {},', { type: 'coordinate', strength: 3 }),
  concession: defineLeadingLink('kahit {},', { aspect: 'infinitive', formalTemplate: 'kahit na {},' }),
  purpose: defineTrailingLink('para {}', { formalTemplate: 'upang {}', omitsSubject: true, strength: 2 }),
  intent: defineTrailingLink('para {}', { formalTemplate: 'upang {}', strength: 2 }),
  omission: defineTrailingLink('nang hindi {}', { aspect: 'ongoing', omitsSubject: true }),
  simultaneity: defineTrailingLink('habang {}', { aspect: 'ongoing', omitsSubject: true }),
  /** The main clause grows with this one: 早ければ早いほど. */
  proportion: defineLeadingLink('habang {},', { aspect: 'ongoing', isComparison: true }),
  similarity: defineTrailingLink('gaya ng kung paanong {}', { strength: 2, aspect: undefined }),
  goal: defineTrailingLink('para {}', { omitsSubject: true, isGoal: true }),
  explanation: defineTrailingLink('dahil {}', { strength: 2, aspect: undefined }),
  before: defineTrailingLink('{}', { strength: 2, host: 'bago' }),
  after: defineLeadingLink('pagkatapos {},', { aspect: 'infinitive', omitsSubject: true }),
  during: defineTrailingLink('habang {}', { aspect: 'ongoing', strength: 2 }),
  until: defineTrailingLink('hanggang sa {}', { strength: 2 }),
  since: defineTrailingLink('mula nang {}', { strength: 2, aspect: 'completed' }),
  quotation: defineTrailingLink('na {}', { type: 'quotation', strength: 3, aspect: undefined }),
  question: defineTrailingLink('kung {}', { type: 'question', strength: 3, aspect: undefined }),
} satisfies Record<string, Link>;

const EXCLUSIVE_CONDITION = defineLeadingLink('kapag {},', { isExclusive: true });

export const LINK_RULES = createRuleTable<Link>([
  ['て|で', LINKS.sequence],
  ['どころか|どころ か', LINKS.replacement],
  [
    'の で は ない て|の で は なく|わけ で は ない て|わけ で は なく',
    defineLeadingLink('hindi sa {}, kundi', { type: 'coordinate', strength: 3 }),
  ],
  ['てもなくても', defineLeadingLink('kahit {} o hindi,', { aspect: 'infinitive' })],

  ['拍子 に|はずみ で', defineLeadingLink('nang {},', { aspect: 'completed' })],
  ['たり', LINKS.example],
  ['ばほど', LINKS.proportion],
  ['中 で', defineTrailingLink('sa lahat ng {}', { aspect: 'completed' })],
  ['し|だけ で なく|だけ で は なく|とともに|と ともに|と 同時に|ほか|上 に', LINKS.addition],
  ['が|けど|の だ が|の だ けど|ものの 、', LINKS.contrast],
  [
    '一方|一方 で|の に対し|の に対して',
    defineLeadingLink('{}, samantalang', { type: 'coordinate', strength: 3 }),
  ],
  ['ので|から|の だ から|もの だ から', LINKS.reason],
  ['こと で|こと から|こと により|こと によって|せい で|おかげ で|結果|以上', LINKS.cause],
  ['場合|場合 は|場合 に|場合 に は', { ...LINKS.condition, isOfficial: true }],
  [
    'ば|なら|なら ば|の なら|と する ば|と する たら|の で ある ば|よう なら|よう だ たら|よう で ある ば',
    LINKS.condition,
  ],
  ['たら|て は', LINKS.consequence],
  [
    'とき|とき に|とき は|とき に は|際|際 に|際 は|際 に は|ころ|ころ に|ころ は|ところ 、',
    { ...LINKS.consequence, aspect: undefined },
  ],
  [listRestrictions('とき|場合|際'), EXCLUSIVE_CONDITION],
  [listRestrictions('日'), { ...EXCLUSIVE_CONDITION, template: 'sa araw na {},' }],
  ['とき しか|とき に しか|場合 しか|場合 に しか', { ...EXCLUSIVE_CONDITION, holdsNegation: true }],
  ['て も|で も|と する て も|として も|場合 で も|場合 も|とき で も|と は いえ', LINKS.concession],
  [
    'のに|に も かかわる ない|に も 関わる ない|くせ に|割 に|わり に|割に|割 に は|ながら も|から と いう て|から といって|からといって|から と 言う て|から って',
    defineLeadingLink('kahit na {},'),
  ],
  [
    '場合 を 除く|場合 を 除く て|場合 を 除く て は|とき を 除く|とき を 除く て|場合 以外|場合 以外 は|とき 以外|とき 以外 は|とき 以外 に は|とき 以外 に',
    defineTrailingLink('maliban kung {}', { strength: 2, aspect: undefined }),
  ],
  ['て から|後|後 で|後 に|後 は|上 で|のち', LINKS.after],
  ['て 以来|て から ずっと', LINKS.since],
  [
    'と すぐ|と すぐ に|とたん|とたん に|途端|途端 に|や いなや|やいなや|次第',
    defineLeadingLink('sa sandaling {},', { aspect: 'infinitive' }),
  ],
  ['たび に|たび|度 に', defineLeadingLink('tuwing {},', { aspect: 'ongoing' })],
  [
    'て から で ない と|て から で ない ば',
    defineLeadingLink("hangga't hindi {},", { aspect: 'ongoing', omitsSubject: true, isOfficial: true }),
  ],
  ['限り|かぎり', defineLeadingLink("hangga't {},", { aspect: 'ongoing' })],
  ['につれて|につれ|に つれる て|に従って', defineLeadingLink('habang {},', { aspect: 'ongoing' })],
  ['間|間 に|間 は|うち に|あいだ', LINKS.during],
  ['ながら|つつ|まま|まま で', LINKS.simultaneity],
  ['ない うち に|前|前 に|前 は|前 まで に|まで に', LINKS.before],
  ['まで|まで は', LINKS.until],
  ['ため|ため に|ため に は|に は|の に は', LINKS.purpose],
  ['よう に|よう', LINKS.intent],
  ['ほう が', defineTrailingLink('kung {}', { isComparison: true, aspect: 'future', omitsSubject: true })],
  ['に', LINKS.goal],
  ['ない で|ない に|こと なく', LINKS.omission],
  [
    'より|より も|より は|くらい なら',
    defineTrailingLink('kaysa {}', { isComparison: true, omitsSubject: true }),
  ],
  ['代わり に|かわり に', defineTrailingLink('sa halip na {}', { omitsSubject: true })],
  ['とおり|とおり に|通り に|通り', defineTrailingLink('ayon sa {}', { aspect: 'completed' })],
  ['ほど|くらい', defineTrailingLink('hanggang sa puntong {}', { aspect: undefined })],
  ['など|など する て', defineTrailingLink('tulad ng {}', { aspect: 'ongoing', omitsSubject: true })],
  [
    'と|と は|と も|って|なんて|と いう こと を|と いう こと が|と いう こと は|と いう こと に',
    LINKS.quotation,
  ],
  ['で は ない か と|の で は ない か と', { ...LINKS.quotation, template: 'na baka {}' }],
  [
    'か どう か|か どう か を|か どう か は|か どう か が|か を|か は|か が|か について|の か を|か で',
    LINKS.question,
  ],
]);
