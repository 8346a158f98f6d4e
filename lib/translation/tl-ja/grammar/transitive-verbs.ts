import type { JapaneseWord } from '@/lib/japanese/verb-stems';

import { createTable } from './table';

/** What an intransitive verb becomes when the clause names who caused it: nahulog ko is 落とした. */
export const TRANSITIVE_COUNTERPARTS = createTable<JapaneseWord>({
  なくなる: { ja: 'なくす', reading: 'なくす', wordClass: 'godan' },
  落ちる: { ja: '落とす', reading: 'おとす', wordClass: 'godan' },
  こぼれる: { ja: 'こぼす', reading: 'こぼす', wordClass: 'godan' },
  割れる: { ja: '割る', reading: 'わる', wordClass: 'godan' },
  壊れる: { ja: '壊す', reading: 'こわす', wordClass: 'godan' },
  折れる: { ja: '折る', reading: 'おる', wordClass: 'godan' },
  破れる: { ja: '破る', reading: 'やぶる', wordClass: 'godan' },
  焦げる: { ja: '焦がす', reading: 'こがす', wordClass: 'godan' },
  汚れる: { ja: '汚す', reading: 'よごす', wordClass: 'godan' },
  倒れる: { ja: '倒す', reading: 'たおす', wordClass: 'godan' },
  消える: { ja: '消す', reading: 'けす', wordClass: 'godan' },
  開く: { ja: '開ける', reading: 'あける', wordClass: 'ichidan' },
  閉まる: { ja: '閉める', reading: 'しめる', wordClass: 'ichidan' },
});
