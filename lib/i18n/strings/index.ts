import { app } from './app';
import { bookmarks } from './bookmarks';
import { common } from './common';
import { dictionary } from './dictionary';
import { games } from './games';
import { grammar } from './grammar';
import { learn } from './learn';
import { myWords } from './my-words';
import { packs } from './packs';
import { share } from './share';
import { speech } from './speech';
import { tabs } from './tabs';
import { translate } from './translate';
import { word } from './word';

/** Every interface string, by area. A key is `area.name`, such as `common.cancel`. */
export const STRINGS = {
  app,
  bookmarks,
  common,
  dictionary,
  games,
  grammar,
  learn,
  myWords,
  packs,
  share,
  speech,
  tabs,
  translate,
  word,
};
