// People paste a word with the particles around it, which no headword has.

const TAGALOG_LEADING_WORDS = /^(?:(?:ang|ng|sa|mga|yung|si|ay) )+/;
const TAGALOG_TRAILING_WORDS =
  /(?: (?:po|ho|ba|na|pa|din|rin|lang|naman|ako|ko|ka|mo|siya|niya|kami|namin|tayo|natin|kayo|ninyo|sila|nila|ito|iyan))+$/;
const JAPANESE_TRAILING_WORDS = /(?:です|だ)?(?:[かねよ]|[にへでと]?[はも]|から|まで|[がをにへでとの])?$/;
const ROMAJI_TRAILING_WORDS = /(?: (?:wa|ga|w?o|ni|e|de|to|mo|no|kara|made|desu|da|ka|ne|yo|desuka))+$/;

function removePunctuation(query: string): string {
  return query
    .toLowerCase()
    .replace(/[\s.,?!、。？！]+/g, ' ')
    .trim();
}

/** Removes the markers before a word and the enclitics after it: "ang bahay ko" → bahay. */
export function removeTagalogFunctionWords(query: string): string {
  return removePunctuation(query).replace(TAGALOG_LEADING_WORDS, '').replace(TAGALOG_TRAILING_WORDS, '');
}

/** Removes the copula and the particles after a word: いくらですか → いくら, "watashi wa" → watashi. */
export function removeJapaneseFunctionWords(query: string): string {
  return removePunctuation(query).replace(JAPANESE_TRAILING_WORDS, '').replace(ROMAJI_TRAILING_WORDS, '');
}
