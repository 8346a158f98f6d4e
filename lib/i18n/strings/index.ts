import { about } from './about';
import { app } from './app';
import { backup } from './backup';
import { bookmarks } from './bookmarks';
import { common } from './common';
import { dictionary } from './dictionary';
import { feedback } from './feedback';
import { file } from './file';
import { games } from './games';
import { grammar } from './grammar';
import { launcher } from './launcher';
import { learn } from './learn';
import { myWords } from './my-words';
import { packs } from './packs';
import { phrasebook } from './phrasebook';
import { purchase } from './purchase';
import { reminder } from './reminder';
import { scan } from './scan';
import { settings } from './settings';
import { share } from './share';
import { speech } from './speech';
import { tabs } from './tabs';
import { translate } from './translate';
import { word } from './word';

/** Every interface string, by area. A key is `area.name`, such as `common.cancel`. */
export const STRINGS = {
  about,
  app,
  backup,
  bookmarks,
  common,
  dictionary,
  feedback,
  file,
  games,
  grammar,
  launcher,
  learn,
  myWords,
  packs,
  phrasebook,
  purchase,
  reminder,
  scan,
  settings,
  share,
  speech,
  tabs,
  translate,
  word,
};
