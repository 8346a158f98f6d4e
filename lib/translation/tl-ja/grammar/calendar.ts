// The words of dates and clock times.
import { numberWords } from './numerals';
import { createTable, type Notation } from './table';

export const MONTHS = createTable<number>(
  numberWords(
    [
      'enero|january',
      'pebrero|february',
      'marso|march',
      'abril|april',
      'mayo',
      'hunyo|june',
      'hulyo|july',
      'agosto|august',
      'setyembre|septiyembre|september',
      'oktubre|october',
      'nobyembre|nobiyembre|november',
      'disyembre|december',
    ],
    1,
  ),
);

/** Months only when they are capitalised and a day follows. */
export const MONTH_ABBREVIATIONS = createTable<string>({
  'Ene|Jan': 'Enero',
  'Peb|Feb': 'Pebrero',
  Mar: 'Marso',
  'Abr|Apr': 'Abril',
  'Hun|Jun': 'Hunyo',
  'Hul|Jul': 'Hulyo',
  'Ago|Aug': 'Agosto',
  'Sep|Sept': 'Setyembre',
  'Okt|Oct': 'Oktubre',
  'Nob|Nov': 'Nobyembre',
  'Dis|Dec': 'Disyembre',
});

export const WEEKDAYS = createTable<Notation>({
  'lunes|monday': '月曜日=げつようび',
  'martes|tuesday': '火曜日=かようび',
  'miyerkules|miyerkoles|myerkules|wednesday': '水曜日=すいようび',
  'huwebes|hwebes|thursday': '木曜日=もくようび',
  'biyernes|byernes|friday': '金曜日=きんようび',
  'sabado|saturday': '土曜日=どようび',
  'linggo|sunday': '日曜日=にちようび',
});

const BEFORE_NOON = '午前=ごぜん';
const AFTER_NOON = '午後=ごご';
const NOON = '昼=ひる の';
const MIDNIGHT = '夜中=よなか の';

export const DAY_PERIODS = createTable<Notation>({
  'ng umaga|ng madaling-araw|ng madaling araw|am|a.m|n.u': BEFORE_NOON,
  'ng hapon|pm|p.m|n.h': AFTER_NOON,
  'ng tanghali|nn': NOON,
  'ng gabi|n.g': '夜=よる',
  'ng hatinggabi|ng hating-gabi': MIDNIGHT,
});

/** The periods of twelve o'clock, since Japanese readers disagree on whether 午前12時 is noon or midnight. */
export const TWELVE_O_CLOCK_PERIODS = createTable<Notation>({ [BEFORE_NOON]: MIDNIGHT, [AFTER_NOON]: NOON });

/** Words after a year. */
export const ERAS = createTable<Notation>({
  'bc|bce|b.c|b.c.e|bk': '紀元前=きげんぜん',
  'ad|ce|a.d|c.e': '西暦=せいれき',
});

/** Words before a year. */
export const JAPANESE_ERAS = createTable<Notation>({
  reiwa: '令和=れいわ',
  heisei: '平成=へいせい',
  showa: '昭和=しょうわ',
});

/** Words before a clock time that make it inexact. */
export const TIME_QUALIFIERS = createTable<Notation>({
  'pasado|lampas|lagpas': '過ぎ=すぎ',
  'mga|bandang|dakong|around': 'ごろ',
  'malapit nang mag': '前=まえ',
});

/** The words after a clock time that qualify it. */
export const POSTPOSED_TIME_QUALIFIERS = createTable<Notation>({
  pasado: '過ぎ=すぎ',
  'impunto|en punto|sharp': 'ちょうど',
});
