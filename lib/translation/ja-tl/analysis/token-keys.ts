import type { Token } from '@/lib/japanese/tokenization/types';

/** The spelling that the grammar tables use for each variant. */
const STANDARD_SPELLINGS = new Map(
  Object.entries({
    ない: 'ぬ 無い',
    れる: 'られる',
    せる: 'させる',
    ている: 'てる でる',
    ておく: 'とく どく',
    てしまう: 'ちゃう じゃう ちまう',
    たり: 'だり',
    けど: 'けれど けれども けども',
    くらい: 'ぐらい',
    いい: 'よい 良い',
    する: 'いたす 致す なさる',
    くださる: '下さる',
    いただく: '頂く 戴く',
    いただける: '頂ける',
    もらう: '貰う',
    あげる: '上げる',
    できる: '出来る',
    ある: '有る 在る',
    いる: '居る',
    いく: '行く ゆく',

    くる: '来る',
    すぎる: '過ぎる',
    える: '得る',
    しれる: '知れる',
    かまう: '構う',
    ほしい: '欲しい',
    やすい: '易い',
    こと: '事',
    もの: '物',
    とき: '時',
    ため: '為',
    ほう: '方',
    ころ: '頃 ごろ',
    わけ: '訳',
    よう: '様',
    おそれ: '恐れ',
    だめ: '駄目 ダメ',
    おすすめ: 'お勧め お薦め',
    後: 'あと',
  }).flatMap(([standard, variants]) => variants.split(' ').map((variant) => [variant, standard])),
);

const COPULA_KEYS: Record<string, string> = {
  で: 'で',
  な: 'な',
  なら: 'なら',
  だろ: 'だろ',
  でしょ: 'だろ',
};

/** These forms do not inflect as their dictionary form does, so the tables name them as written. */
const FIXED_FORMS = new Map([
  ['ください', 'ください'],
  ['下さい', 'ください'],
  ['なさい', 'なさい'],
  ['なきゃ', 'ないば'],
]);

function getAuxiliaryKey({ surface, lemma, conjugation }: Token): string | undefined {
  if (lemma === 'ます') return '';
  if (lemma === 'ん') return 'ない';
  if (conjugation === '特殊・タ') return /ら$/.test(surface) ? 'たら' : 'た';
  if (lemma === 'だ' || lemma === 'です') return COPULA_KEYS[surface] ?? 'だ';
  return undefined;
}

function isPlainVerb(token: Token | undefined): boolean {
  return token?.pos.startsWith('動詞') === true && token.form === '基本形';
}

function getParticleKey({ surface, pos }: Token, previous?: Token, next?: Token): string | undefined {
  const isConjunctive = pos === '助詞,接続助詞';
  const isBeforeEnd =
    !next || /^(と|って|なんて)$/.test(next.surface) || /^(記号|助詞,終助詞)/.test(next.pos);
  if (surface === 'で' && isConjunctive) return previous?.lemma === 'ない' ? 'で' : 'て';
  // 分かってます drops the い of ています.
  if (surface === 'て' && isConjunctive && next?.lemma === 'ます') return 'ている';
  if (surface === 'ちゃ') return 'ては';
  // After a finished predicate じゃない is a tag question, not a negation: いいじゃない.
  if (surface === 'じゃ' && previous?.form === '基本形') return 'じゃ(確認)';
  if (surface === 'じゃ') return isConjunctive ? 'ては' : 'では';
  // 食べな is short for 食べなさい.
  if (surface === 'な' && previous?.pos.startsWith('動詞') && previous.form === '連用形' && isBeforeEnd)
    return 'なさい';
  if (surface === 'な' && isPlainVerb(previous) && isBeforeEnd && previous?.lemma !== 'ある')
    return 'な(禁止)';
  return undefined;
}

/** なく means "not A but" after では, and "without" after a noun. Elsewhere it is an ordinary form of ない. */
function isContrastiveNegation({ surface }: Token, previous?: Token, next?: Token): boolean {
  if (surface !== 'なく' || !previous || next?.lemma === 'なる' || next?.surface === 'て') return false;
  return ['で', 'は', 'じゃ'].includes(previous.surface) || previous.pos.startsWith('名詞');
}

/** Returns the key by which the grammar tables match `token`. The polite ます has the empty key. */
export function getTokenKey(token: Token, previous?: Token, next?: Token): string {
  // ん negates only after ませ or a negative stem; in するんだ it is の.
  if (token.surface === 'ん' && !previous?.form.startsWith('未然')) return 'の';
  if (token.pos.startsWith('助動詞')) {
    const key = getAuxiliaryKey(token);
    if (key !== undefined) return key;
  }
  // くださいました reports a favour, where ください and くださいませ ask for one.
  const isStem = next?.lemma === 'ます' && !next.form.startsWith('命令');
  const fixedForm = isStem ? undefined : FIXED_FORMS.get(token.surface);
  if (fixedForm) return fixedForm;
  if (token.surface === 'なし' && /^[でに]$/.test(next?.surface ?? '')) return 'なし';
  if (isContrastiveNegation(token, previous, next)) return 'なく';
  if (token.surface === 'くれ' && (token.form.startsWith('命令') || /^[。!よ]?$/.test(next?.surface ?? '')))
    return 'くれ';
  // Hearsay そう shares its spelling with "looks like", and its meaning with とのこと.
  if (
    token.pos === '名詞,特殊,助動詞語幹' ||
    (token.surface === 'そう' && previous?.form === '基本形' && /^(だ|です)$/.test(next?.lemma ?? ''))
  )
    return 'とのこと';

  if (/^[!.…]$/.test(token.surface)) return '。';
  if (token.surface === ',') return '、';
  if (token.surface === 'せ' && previous?.pos.startsWith('動詞') && previous.form === '未然形') return 'せる';
  if (/^(すぎ|過ぎ)$/.test(token.surface) && /^(形容詞|動詞)/.test(previous?.pos ?? '')) return 'すぎる';
  if (token.surface === '方' && token.reading === 'かた') return '方';
  return getParticleKey(token, previous, next) ?? STANDARD_SPELLINGS.get(token.lemma) ?? token.lemma;
}
