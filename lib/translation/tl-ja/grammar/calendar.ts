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

export const WEEKDAYS = createTable<Notation>({
  'lunes|monday': '月曜日=げつようび',
  'martes|tuesday': '火曜日=かようび',
  'miyerkules|miyerkoles|myerkules|wednesday': '水曜日=すいようび',
  'huwebes|hwebes|thursday': '木曜日=もくようび',
  'biyernes|byernes|friday': '金曜日=きんようび',
  'sabado|saturday': '土曜日=どようび',
  'linggo|sunday': '日曜日=にちようび',
});

export const DAY_PERIODS = createTable<Notation>({
  'ng umaga|ng madaling-araw|ng madaling araw|am|a.m|n.u': '午前=ごぜん',
  'ng hapon|pm|p.m|n.h': '午後=ごご',
  'ng tanghali': '昼=ひる の',
  'ng gabi|n.g': '夜=よる',
  'ng hatinggabi|ng hating-gabi': '夜中=よなか の',
});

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
});
