import type { Token } from '@/lib/japanese/tokenization/types';

import { findContextualKey } from './contextual-keys';

const HEARSAY_POS = '名詞,特殊,助動詞語幹';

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

function getAuxiliaryKey({ surface, lemma, conjugation }: Token): string | undefined {
  if (lemma === 'ます') return '';
  if (lemma === 'ん') return 'ない';
  if (conjugation === '特殊・タ') return /ら$/.test(surface) ? 'たら' : 'た';
  if (lemma === 'だ' || lemma === 'です') return COPULA_KEYS[surface] ?? 'だ';
  return undefined;
}

/** Returns the key by which the grammar tables match `token`. The polite ます has the empty key. */
export function getTokenKey(token: Token, previous?: Token, next?: Token): string {
  // ん negates only after ませ or a negative stem; in するんだ it is の.
  if (token.surface === 'ん' && !previous?.form.startsWith('未然')) return 'の';
  if (token.pos === HEARSAY_POS) return 'とのこと';
  const auxiliaryKey = token.pos.startsWith('助動詞') ? getAuxiliaryKey(token) : undefined;
  return (
    auxiliaryKey ??
    findContextualKey({ token, previous, next }) ??
    STANDARD_SPELLINGS.get(token.lemma) ??
    token.lemma
  );
}
