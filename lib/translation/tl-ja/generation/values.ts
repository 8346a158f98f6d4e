// Numbers with their counters, dates and clock times.
import type { CalendarDate, ClockTime, Quantity } from '../analysis/tree';
import type { Notation } from '../grammar/table';
import { join, parseNotation, type Phrase } from './phrase';

/** A counter's reading after the digits that change it: いっぷん, さんぼん. */
const COUNTER_SOUND_CHANGES: Record<string, readonly [RegExp, string][]> = {
  ふん: [[/([013468]|何)$/, 'ぷん']],
  ほん: [
    [/[0168]$/, 'ぽん'],
    [/(3|何)$/, 'ぼん'],
  ],
  はい: [
    [/[0168]$/, 'ぱい'],
    [/(3|何)$/, 'ばい'],
  ],
  ひき: [
    [/[0168]$/, 'ぴき'],
    [/(3|何)$/, 'びき'],
  ],
};
const IRREGULAR_READINGS: Record<string, string> = {
  '1人': 'ひとり',
  '2人': 'ふたり',
  '2日': 'ふつか',
  '3日': 'みっか',
  '4日': 'よっか',
  '5日': 'いつか',
  '6日': 'むいか',
  '7日': 'なのか',
  '8日': 'ようか',
  '9日': 'ここのか',
  '10日': 'とおか',
  '14日': 'じゅうよっか',
  '20日': 'はつか',
  '24日': 'にじゅうよっか',
};
const EXACT_BOUND_LIMIT = 10;
const DURATION_COUNTER = /^(年|か月|週間|日|時間|分|秒|歳)=/;
const NUMERAL_READINGS: Record<string, string> = {
  万: 'まん',
  億: 'おく',
  何: 'なん',
  数: 'すう',
  兆: 'ちょう',
};

function countWith(numeral: string, counter: Notation): Phrase {
  const [prefix, suffix] = counter.split(' {} ');
  if (suffix) return join(prefix, countWith(numeral, suffix));
  const phrase = parseNotation(counter);
  const text = numeral + phrase.text;
  const soundChange = COUNTER_SOUND_CHANGES[phrase.reading]?.find(([pattern]) => pattern.test(numeral));
  const numeralReading = numeral.replace(
    /[万億兆何数]/g,
    (character) => NUMERAL_READINGS[character] ?? character,
  );
  return {
    ...phrase,
    text,
    reading: IRREGULAR_READINGS[text] ?? numeralReading + (soundChange?.[1] ?? phrase.reading),
  };
}

/** Returns the general counter, つ up to nine and 個 above. */
export function getGeneralCounter({ digits }: Quantity): Notation {
  return digits === null || /^[1-9]$/.test(digits) ? 'つ' : '個=こ';
}

export function translateQuantity(quantity: Quantity, counter: Notation): Phrase {
  const { digits, isQuestion, isOrdinal, approximator } = quantity;
  if (
    digits === null &&
    (counter === 'つ' || counter === '' || (!isQuestion && /^(個|台|枚|着|本)=/.test(counter)))
  )
    return parseNotation(isQuestion ? 'いくつ' : 'いくつか');
  const numeral = digits ?? (isQuestion ? '何' : '数');
  const ordinalCounter = counter === 'つ' || counter === '' || counter === '個=こ' ? '番=ばん' : counter;
  const isInherentlyOrdinal = /^(階|世紀|年生)/.test(counter);
  const amount = isOrdinal
    ? join(countWith(numeral, ordinalCounter), isInherentlyOrdinal ? '' : '目=め')
    : countWith(numeral, counter);
  if (approximator?.isExclusive && digits?.includes('.')) return join(amount, 'より 上=うえ');
  // For a dose or a small count, "more than 4" and 4以上 differ by too much.
  if (approximator?.isExclusive && Number(digits) < EXACT_BOUND_LIMIT && !DURATION_COUNTER.test(counter))
    return join(amount, 'より 多く=おおく');
  return join(
    approximator?.suffix && !approximator.isAgo ? '' : approximator?.prefix,
    amount,
    approximator?.suffix,
  );
}

function translateDay(day: number): Phrase {
  return day === 1 ? parseNotation('1日=ついたち') : countWith(String(day), '日=にち');
}

export function translateDate(date: CalendarDate): Phrase {
  const { era, year, isDecade, month, day, lastDay, weekday, monthlyWeekday } = date;
  return join(
    era,
    year && countWith(year, isDecade ? '年代=ねんだい' : '年=ねん'),
    month === undefined ? undefined : countWith(String(month), '月=がつ'),
    day === undefined ? undefined : translateDay(day),
    lastDay === undefined ? undefined : join('～', translateDay(lastDay)),
    monthlyWeekday?.weeks.map((week) => `第=だい ${week}`).join(' ・ '),
    monthlyWeekday?.weekday ?? weekday,
  );
}

export function translateClockTime({ hour, minute, period, minutesBefore, qualifier }: ClockTime): Phrase {
  const minutes = minute === 30 ? '半=はん' : countWith(String(minute), '分=ふん');
  return join(
    period,
    countWith(String(hour), '時=じ'),
    minute === 0 ? undefined : minutes,
    // Without の, 9時10分前 is also read as "before 9:10".
    minutesBefore === undefined
      ? undefined
      : join('の', countWith(String(minutesBefore), '分=ふん'), '前=まえ'),
    qualifier,
  );
}
