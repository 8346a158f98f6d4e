import { app } from './app';
import { common } from './common';
import { dictionary } from './dictionary';
import { grammar } from './grammar';
import { myWords } from './my-words';
import { speech } from './speech';
import { tabs } from './tabs';
import { word } from './word';

/** Every interface string, by area. A key is `area.name`, such as `common.cancel`. */
export const STRINGS = {
  app,
  common,
  dictionary,
  grammar,
  myWords,
  speech,
  tabs,
  word,
};
