import type { Token } from '@/lib/japanese/tokenization/types';

/** Auxiliaries, verb endings and suffixes stay attached to their word: たべています. */
function isAttached(token: Token, previous: Token): boolean {
  if (/^記号,(句点|読点|括弧閉)/.test(token.pos) || /^[!?]$/.test(token.surface)) return true;
  if (/^(記号,(句点|読点|括弧開)|接頭詞)/.test(previous.pos) || /\s/.test(previous.surface + token.surface))
    return true;
  const followsInflection = /^(動詞|形容詞|助動詞)/.test(previous.pos);
  if (/^(助動詞|動詞,接尾)/.test(token.pos)) return followsInflection;
  if (token.pos === '助詞,接続助詞') return /^[てでば]$/.test(token.surface);
  if (token.pos === '動詞,非自立') return !/^(ください|下さい)$/.test(token.surface);
  const isSuru = token.lemma === 'する' && previous.pos === '名詞,サ変接続';
  return (
    isSuru || token.pos.startsWith('名詞,接尾') || (token.pos === '名詞,数' && previous.pos === '名詞,数')
  );
}

/** IPADIC reads a counter without its number: 月 after digits is がつ. */
function getTokenReading(token: Token, previous: Token | undefined): string {
  const followsNumber = previous?.pos === '名詞,数';
  return followsNumber && token.surface === '月' ? 'がつ' : token.reading;
}

/** Returns the kana of `tokens`, with spaces between words and around particles. */
export function formatReading(tokens: Token[]): string {
  return tokens
    .map((token, index) => {
      const previous = tokens[index - 1];
      return (previous && !isAttached(token, previous) ? ' ' : '') + getTokenReading(token, previous);
    })
    .join('');
}
