import { joinLinked } from '../generation/text';
import type { Lexeme } from '../lexicon';
import { formatCardinal, formatDigits, NUMBER, parseNumber } from './numbers';
import { defineValueRule, type ValueRule } from './value-rule';

const MONTHS =
  'Enero Pebrero Marso Abril Mayo Hunyo Hulyo Agosto Setyembre Oktubre Nobyembre Disyembre'.split(' ');
const HOURS = 'dose una dos tres kuwatro singko sais siyete otso nuwebe diyes onse dose'.split(' ');
const WEEKDAYS: Record<string, string> = {
  月: 'Lunes',
  火: 'Martes',
  水: 'Miyerkules',
  木: 'Huwebes',
  金: 'Biyernes',
  土: 'Sabado',
  日: 'Linggo',
};
/** The Western year before the first year of each era. */
const ERA_OFFSETS: Record<string, number> = {
  令和: 2018,
  平成: 1988,
  昭和: 1925,
  大正: 1911,
  明治: 1867,
  R: 2018,
  H: 1988,
  S: 1925,
};
const DAY_PERIODS: Record<string, string> = {
  午前: 'umaga',
  朝: 'umaga',
  昼: 'hapon',
  午後: 'hapon',
  夕方: 'hapon',
  夜: 'gabi',
  晩: 'gabi',
  早朝: 'umaga',
  深夜: 'gabi',
  夜中: 'gabi',
};

const YEAR = `(?:(?:${Object.keys(ERA_OFFSETS).join('|')})(?:${NUMBER}|元)|[12][0-9]{3}|[一二][〇一二三四五六七八九]{3})`;
const WEEKDAY = '(?:\\(([月火水木金土日])(?:曜日?)?\\)|([月火水木金土日])曜日?)?';

function formatYear(text: string): string {
  const era = /^(?:[A-Z]|..)/.exec(text)?.[0] ?? '';
  const offset = ERA_OFFSETS[era];
  return `${offset ? offset + parseNumber(text.slice(era.length).replace('元', '1')) : parseNumber(text)}`;
}

function createDate(tl: string): Lexeme {
  return { kind: 'date', tl, semanticClass: 'time', flags: ['future'] };
}

function convertDate([year, month = '', day, shortWeekday, longWeekday]: string[]): Lexeme | null {
  const monthName = MONTHS[parseNumber(month) - 1];
  if (!monthName) return null;
  const weekday = WEEKDAYS[shortWeekday || longWeekday || ''];
  const monthAndDay = day ? `${monthName} ${formatDigits(day)}` : monthName;
  const date = year ? [monthAndDay, formatYear(year)].join(day ? ', ' : ' ') : monthAndDay;
  return createDate(weekday ? `${date} (${weekday})` : date);
}

const RELATIVE_MONTHS: Record<string, string> = {
  今月: 'buwang ito',
  来月: 'susunod na buwan',
  先月: 'nakaraang buwan',
  翌月: 'kasunod na buwan',
};

function getDayPeriod(period: string, hour: number): string | undefined {
  if (hour === 12 && DAY_PERIODS[period] === 'hapon') return 'tanghali';
  if (hour === 0 || (hour === 12 && DAY_PERIODS[period] === 'gabi')) return 'hatinggabi';
  if (hour < 5 && DAY_PERIODS[period] === 'gabi') return 'madaling-araw';
  if (hour >= 18 || (period === '午後' && hour >= 6 && hour < 12)) return 'gabi';
  return hour > 12 ? 'hapon' : DAY_PERIODS[period];
}

function convertClockTime([period = '', hourText = '', minuteText, half]: string[]): Lexeme | null {
  const hour = parseNumber(hourText);
  if (hour > 24 || !Number.isInteger(hour)) return null;
  const minutes = half ? '30' : `${parseNumber(minuteText ?? '')}`.padStart(2, '0');
  const isWholeHour = minutes === '00' && hour >= 1 && hour <= 12;
  const time = isWholeHour ? `${hour === 1 ? 'ala' : 'alas'}-${HOURS[hour]}` : `${hour}:${minutes}`;
  const dayPeriod = period && getDayPeriod(period, hour);
  return { ...createDate(dayPeriod ? `${time} ng ${dayPeriod}` : time), flags: ['clock', 'future'] };
}

/** 9時10分前 is ten to nine. */
function convertTimeBeforeHour([period = '', hour = '', minutes = '']: string[]): Lexeme | null {
  const time = convertClockTime([period, hour]);
  return (
    time && {
      kind: 'time',
      tl: `${joinLinked(formatCardinal(minutes), 'minuto')} bago mag-${time.tl}`,
      semanticClass: 'time',
      flags: ['future'],
    }
  );
}

function createRecurrence(date: Lexeme | null): Lexeme | null {
  return date && { kind: 'time', tl: `tuwing ${date.tl}`, semanticClass: 'time', flags: ['habitual'] };
}

/** 月・水・金 lists weekdays, and 月~金 spans them. */
function convertWeekdays([weekly, days = '']: string[]): Lexeme | null {
  const names = [...days].flatMap((day) => WEEKDAYS[day] ?? []);
  const date = createDate(
    `${names.slice(0, -1).join(', ')} ${/[~〜]/.test(days) ? 'hanggang' : 'at'} ${names[names.length - 1]}`,
  );
  return weekly ? createRecurrence(date) : date;
}

export const DATE_RULES: ValueRule[] = [
  // 5/10 is a date before a weekday or a bound, and may otherwise be a fraction.
  defineValueRule(
    `(?![1-3]/[2-4][かま])([0-9]{1,2})/([0-9]{1,2})(?=\\([月火水木金土日]|から|まで)${WEEKDAY}`,
    (groups) => convertDate(['', ...groups]),
  ),
  defineValueRule(
    '(毎週)?([月火水木金土日](?:[・、~〜][月火水木金土日])+|月水金|火木土)(?:曜日?)?',
    convertWeekdays,
  ),
  defineValueRule(`毎月(${NUMBER})日`, ([day = '']) =>
    createRecurrence(createDate(`ika-${formatDigits(day)} ng buwan`)),
  ),
  defineValueRule(`(今月|来月|先月|翌月)の?(${NUMBER})日(?![間分以])`, ([month = '', day = '']) =>
    createDate(`ika-${formatDigits(day)} ng ${RELATIVE_MONTHS[month]}`),
  ),
  defineValueRule(`毎年(${NUMBER})月(?:(${NUMBER})日)?`, ([month = '', day = '']) =>
    createRecurrence(convertDate(['', month, day])),
  ),
  defineValueRule(`(?:(${YEAR})年の?)?(${NUMBER})月(?:の?(${NUMBER})日${WEEKDAY})?`, convertDate),
  defineValueRule(`(${YEAR})年代`, ([year = '']) => createDate(`dekada ${formatYear(year)}`)),
  defineValueRule(`(${YEAR})年度`, ([year = '']) => createDate(`taong piskal ${formatYear(year)}`)),
  defineValueRule(`(${YEAR})年(?![間前])`, ([year = '']) => createDate(formatYear(year))),
  defineValueRule(`紀元前(${NUMBER})年`, ([year = '']) => createDate(`${formatDigits(year)} BC`)),
  defineValueRule(`(${NUMBER})世紀(?![間前])`, ([century = '']) =>
    createDate(`ika-${formatDigits(century)} siglo`),
  ),
  defineValueRule(
    `(${NUMBER})日(?=まで|から|(に)(?:[^0-9一二]|[0-9,万千]+円)|付|以降|以前|締め|払い|現在|の(?:朝|夜|午[前後]))`,
    ([day = '', particle]) =>
      parseNumber(day) > 31 || (particle && parseNumber(day) === 1)
        ? null
        : createDate(`ika-${formatDigits(day)} ng buwan`),
  ),
  defineValueRule(
    `(?:(${Object.keys(DAY_PERIODS).join('|')})の?)?(${NUMBER})(?:時(?!間)(?:(${NUMBER})分|(半))?)`,
    convertClockTime,
  ),
  defineValueRule(
    `(?:(${Object.keys(DAY_PERIODS).join('|')})の?)?(${NUMBER})時の?(1[0-5]|[1-9]|十五?|五)分前`,
    convertTimeBeforeHour,
  ),
  defineValueRule('(午前|午後)?([0-9]{1,2}):([0-9]{2})(?![0-9:])', convertClockTime),
];
