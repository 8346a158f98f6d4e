// What belongs to a listener who is addressed with inyo or po takes お or ご in place of あなたの.
import { getHeadLexeme, getPronoun, hasClass, isGerund, listModifiers } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Modifier, NounPhrase } from '../analysis/tree';
import { ENDEARMENTS } from '../grammar/noun-classes';
import { LISTENER, POLITE_LISTENER } from '../grammar/pronouns';
import { createTable, type Notation } from '../grammar/table';
import { removeModifier } from '../restructuring/editing';
import type { Context } from './context';
import { EMPTY_PHRASE, parseNotation, translateLexeme, type Phrase } from './phrase';

const HONORIFIC_NOUNS = createTable<Notation>({
  名前: 'お名前=おなまえ',
  住所: 'ご住所=ごじゅうしょ',
  電話番号: 'お電話番号=おでんわばんごう',
  '子供|子ども': 'お子さん=おこさん',
  家族: 'ご家族=ごかぞく',
  両親: 'ご両親=ごりょうしん',
  荷物: 'お荷物=おにもつ',
  仕事: 'お仕事=おしごと',
  時間: 'お時間=おじかん',
  支払い: 'お支払い=おしはらい',
  返事: 'お返事=おへんじ',
  予約: 'ご予約=ごよやく',
  注文: 'ご注文=ごちゅうもん',
  質問: 'ご質問=ごしつもん',
  意見: 'ご意見=ごいけん',
  理解: 'ご理解=ごりかい',
  協力: 'ご協力=ごきょうりょく',
  支援: 'ご支援=ごしえん',
  親切: 'ご親切=ごしんせつ',
});

function addPrefix(phrase: NounPhrase): NounPhrase | undefined {
  const lexeme = getHeadLexeme(phrase);
  const notation = HONORIFIC_NOUNS.get(lexeme?.entry.senses[0].ja ?? '');
  if (!lexeme || !notation || isGerund(phrase)) return undefined;
  const { text, reading } = parseNotation(notation);
  const entry: Lexeme['entry'] = {
    ...lexeme.entry,
    senses: [{ ja: text, reading, wordClass: 'noun', particle: null }],
  };
  return { ...phrase, head: { type: 'word', lexeme: { ...lexeme, entry } } };
}

function findPolitePossessor(phrase: NounPhrase, context: Context): Modifier | undefined {
  return listModifiers(phrase, 'possessor').find((owner) => {
    const pronoun = getPronoun(owner.phrase);
    return (
      pronoun === POLITE_LISTENER ||
      (pronoun === LISTENER && (context.isRespectful || (context.isQuestion && hasClass(phrase, 'person'))))
    );
  });
}

export function applyHonorific(phrase: NounPhrase, context: Context): NounPhrase {
  const { head } = phrase;
  // The owner of one item of a list owns the others too: ご理解とご協力.
  if (head.type === 'list' && head.items.some((item) => findPolitePossessor(item, context))) {
    const items = head.items.map((item) => (item.modifiers.length === 0 && addPrefix(item)) || item);
    return { ...phrase, head: { ...head, items } };
  }
  const owner = findPolitePossessor(phrase, context);
  return (owner && addPrefix(removeModifier(phrase, owner))) ?? phrase;
}

/** Returns what Japanese calls the person whom `phrase` addresses, where that is not the noun's own translation. */
export function translateAddress(phrase: NounPhrase, context: Context): Phrase | undefined {
  const lexeme = getHeadLexeme(phrase);
  if (!lexeme) return undefined;
  if (ENDEARMENTS.has(lexeme.entry.tl)) return EMPTY_PHRASE;
  return context.isRespectful && /^(医者|医師|女医)$/.test(lexeme.entry.senses[0].ja)
    ? translateLexeme(lexeme, { ja: '先生', reading: 'せんせい', wordClass: 'noun' })
    : undefined;
}
