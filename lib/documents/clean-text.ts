/** Control characters, soft hyphens, zero-width spaces, direction marks and byte order marks. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** Kangxi radicals, Latin ligatures and vertical punctuation: PDF fonts report them for 日, fi and 。. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufb06\ufe10-\ufe19\ufe30-\ufe48]/g;
/** The radicals that fonts report for a kanji of the same shape, and that NFKC leaves alone. */
const SUPPLEMENTARY_RADICALS = '⺟⺠⻁⻄⻑⻘⻝⻤⻨⻩⻫⻭⻯⻲';
const RADICAL_KANJI = '母民虎西長青食鬼麦黄斉歯竜亀';
/** Noto's Japanese fonts report it for the middle dot, which has the same glyph. */
const HYPHENATION_POINT = /\u2027/g;
/** Word's Symbol and Wingdings bullets are private-use characters. */
const SYMBOL_FONT_CHARACTERS = /[\uf020-\uf0ff]/g;

/** Replaces what is an artefact of the file format by the characters that a reader sees. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PRESENTATION_FORMS, (character) => character.normalize('NFKC'))
    .replace(
      /[\u2e80-\u2ef3]/g,
      (radical) => RADICAL_KANJI[SUPPLEMENTARY_RADICALS.indexOf(radical)] ?? radical,
    )
    .replace(HYPHENATION_POINT, '・')
    .replace(SYMBOL_FONT_CHARACTERS, '•')
    .replace(/[ \u00a0\u2000-\u200a\u202f]+/g, ' ')
    .normalize('NFC')
    .trim();
}
