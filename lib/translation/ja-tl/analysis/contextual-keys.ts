// The grammar keys of the spellings whose meaning depends on the neighbouring tokens.
import type { Token } from '@/lib/japanese/tokenization/types';

interface TokenContext {
  token: Token;
  previous?: Token;
  next?: Token;
}

interface KeyRule {
  surfaces: string[];
  key: string;
  /** Without a condition, the rule always applies. */
  condition?: (context: TokenContext) => boolean;
}

function isConjunctive({ token }: TokenContext): boolean {
  return token.pos === '助詞,接続助詞';
}

function followsVerb({ previous }: TokenContext, form: string): boolean {
  return previous?.pos.startsWith('動詞') === true && previous.form === form;
}

function followsPlainForm({ previous }: TokenContext): boolean {
  return previous?.form === '基本形';
}

function endsUtterance({ next }: TokenContext): boolean {
  return !next || /^(と|って|なんて)$/.test(next.surface) || /^(記号|助詞,終助詞)/.test(next.pos);
}

/** くださいました reports a favour, where ください and くださいませ ask for one. */
function isFixedForm({ next }: TokenContext): boolean {
  return next?.lemma !== 'ます' || next.form.startsWith('命令');
}

/** なく means "not A but" after では, and "without" after a noun. Elsewhere it is an ordinary form of ない. */
function isContrastiveNegation({ previous, next }: TokenContext): boolean {
  if (!previous || next?.lemma === 'なる' || next?.surface === 'て') return false;
  return ['で', 'は', 'じゃ'].includes(previous.surface) || previous.pos.startsWith('名詞');
}

function isImperative({ token, next }: TokenContext): boolean {
  return token.form.startsWith('命令') || /^[。!よ]?$/.test(next?.surface ?? '');
}

/** Hearsay そう shares its spelling with "looks like", and its meaning with とのこと. */
function isHearsay(context: TokenContext): boolean {
  return followsPlainForm(context) && /^(だ|です)$/.test(context.next?.lemma ?? '');
}

/** 食べな is short for 食べなさい. */
function isShortCommand(context: TokenContext): boolean {
  return followsVerb(context, '連用形') && endsUtterance(context);
}

function isProhibition(context: TokenContext): boolean {
  return followsVerb(context, '基本形') && endsUtterance(context) && context.previous?.lemma !== 'ある';
}

/** The first rule that applies to a surface wins. */
const KEY_RULES: KeyRule[] = [
  { surfaces: ['!', '.', '…'], key: '。' },
  { surfaces: [','], key: '、' },
  // These forms do not inflect as their dictionary form does, so the tables name them as written.
  { surfaces: ['ください', '下さい'], key: 'ください', condition: isFixedForm },
  { surfaces: ['なさい'], key: 'なさい', condition: isFixedForm },
  { surfaces: ['なきゃ'], key: 'ないば', condition: isFixedForm },
  { surfaces: ['なし'], key: 'なし', condition: ({ next }) => /^[でに]$/.test(next?.surface ?? '') },
  { surfaces: ['なく'], key: 'なく', condition: isContrastiveNegation },
  { surfaces: ['くれ'], key: 'くれ', condition: isImperative },
  { surfaces: ['そう'], key: 'とのこと', condition: isHearsay },
  { surfaces: ['せ'], key: 'せる', condition: (context) => followsVerb(context, '未然形') },
  {
    surfaces: ['すぎ', '過ぎ'],
    key: 'すぎる',
    condition: ({ previous }) => /^(形容詞|動詞)/.test(previous?.pos ?? ''),
  },
  { surfaces: ['方'], key: '方', condition: ({ token }) => token.reading === 'かた' },
  {
    surfaces: ['で'],
    key: 'で',
    condition: (context) => isConjunctive(context) && context.previous?.lemma === 'ない',
  },
  { surfaces: ['で'], key: 'て', condition: isConjunctive },
  // 分かってます drops the い of ています.
  {
    surfaces: ['て'],
    key: 'ている',
    condition: (context) => isConjunctive(context) && context.next?.lemma === 'ます',
  },
  { surfaces: ['ちゃ'], key: 'ては' },
  // After a finished predicate じゃない is a tag question, not a negation: いいじゃない.
  { surfaces: ['じゃ'], key: 'じゃ(確認)', condition: followsPlainForm },
  { surfaces: ['じゃ'], key: 'ては', condition: isConjunctive },
  { surfaces: ['じゃ'], key: 'では' },
  { surfaces: ['な'], key: 'なさい', condition: isShortCommand },
  { surfaces: ['な'], key: 'な(禁止)', condition: isProhibition },
];

export function findContextualKey(context: TokenContext): string | undefined {
  return KEY_RULES.find(
    ({ surfaces, condition }) => surfaces.includes(context.token.surface) && (condition?.(context) ?? true),
  )?.key;
}
