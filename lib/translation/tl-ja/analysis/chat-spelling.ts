// The words that chat splits, fuses or clips, and that only their neighbours identify.

/** Applied in this order to the standard spelling. */
export const CHAT_RESPELLINGS: readonly [RegExp, string][] = [
  // Chat writes a verb's prefix as a word: mag text.
  [/(^|\s)([mn]ag|[mn]agpa|[mn]akapag|pinag|ipag|paki|ipa|naka|nakaka|kaka) (?=[a-z]{3})/gi, '$1$2-'],
  // These prefixes are also words, so only their neighbours tell: hindi ko ma intindihan, i text mo.
  [/\b(ko|mo|niya|namin|nila|hindi) ma (?=[a-z]{4})/g, '$1 ma-'],
  [/(^|\s)i (?=[a-z]{3,} (?:ko|mo|niya|natin|ninyo)\b)/gi, '$1i-'],
  [/\b(tag) (?=lamig|init|ulan|araw)/gi, '$1-'],
  // At the start of a predicate, kasing is "as … as" rather than kasi and a linker.
  [/(^|\b(?:ay|hindi|halos) )((?:mag)?kasing) (?=[a-z]{3})/gi, '$1$2-'],
  // After a marker, pag (standardised to kapag) is the prefix of a gerund: ang pag sulat.
  [/\b([Aa]ng|ng|sa) kapag (?=[a-z]{3,}(?: ng| ko| mo|[.,?]|$))/g, '$1 pag-'],
  [
    /\bkapag (dating|uwi|gising|alis|balik|labas|pasok)(?= (?:ko|mo|niya|namin|natin|ninyo|nila)\b)/g,
    'pag-$1',
  ],
  [/\b(pinaka|napaka) (?=[a-z]{3})/gi, '$1-'],
  // After an agent, ko is a clipped ako: hintayin mo ko.
  [/\b(mo|niya|nila|ninyo) ko(ng)?\b/g, '$1 ako$2'],
  // So is kong where only an ang pronoun can stand: wala na kong pera.
  [/\b(wala|mayroon|na|pa) kong\b/gi, '$1 akong'],
  [/\b(kita|tayo|ka|ako|lang) maya(?=[.!?,]|$)/g, '$1 mamaya'],
  [/\bding\b/g, 'ring'],
  [/\bsakani?yang\b/g, 'sa kaniyang'],
  [/\bsa(kanila|kanilang|aking|aming|ating|inyong|labas|loob|bahay|trabaho)\b/g, 'sa $1'],
  // The ang of an exclamation fuses with its root: ansarap.
  [
    /\ba[nm](dami|laki|liit|sarap|tagal|bait|bilis|bagal|lamig|layo|hirap|lakas|saya|taas|baho|bango|bigat)\b/gi,
    'ang $1',
  ],
  [/\ban(ganda|galing|gulo)\b/gi, 'ang $1'],
  // In a question, kaba with no marker is ka ba rather than "nervousness".
  [/(?<!ng|\bsa|\bmay) kaba\b(?=[^.!]*\?)/gi, ' ka ba'],
  [/\bkala(?= (?:ko|mo|niya|namin|nila)\b)/gi, 'akala'],
];
