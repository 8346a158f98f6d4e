// Respells a sentence so that each word of the grammar is one token.
import { standardizeTagalog } from '@/lib/translation/tagalog-spelling';

import { CHAT_RESPELLINGS } from './chat-spelling';
import { expandFractionSigns, separateNumerals } from './numeral-spelling';

/** After si, ni or kay and a name, san is the Japanese honorific rather than a clipped saan. */
const DETACHED_HONORIFIC = /\b((?:[Ss]i|ni|kay) [A-Z][a-z]*) san\b/g;

/** After an exclamation, an adjective or a modal, palang is pala and a linker rather than pa lang. */
const LINKED_PALA =
  /\b((?:^ang [a-z]+|ma(?!ma)[a-z]{3,}|wala|meron|pu?wede|bawal|dapat|hindi)(?: (?:ako|ka|siya|kami|tayo|kayo|sila|ko|mo|niya))?) palang (?!(?:ako|siya|sya|kami|tayo|kayo|sila|ang|yung|ito)\b)(?=[a-z]{3})/gi;

/** Applied in this order to the standard spelling. */
const RESPELLINGS: readonly [RegExp, string][] = [
  ...CHAT_RESPELLINGS,
  // Pronouns and enclitics split a repeated root: iyak siya nang iyak.
  [
    /\b([a-z]{3,})((?: (?:na|pa|po|ba|rin|lang|raw|naman|kasi|ako|ka|siya|kami|tayo|kayo|sila))+) n(?:an)?g \1\b/gi,
    '$1 nang $1$2',
  ],
  // After a pronoun or a question word, 'ng is ang: sino'ng nagsabi?
  [/\b(sino|alin|ako|siya|ito|kami|tayo|kayo|sila|magkano|kumusta|ba)['’]ng\b/gi, '$1 ang'],
  [/\bhindi bakit\b/gi, 'hindi ba'],
  [/\bewan(?: ko)?(?: lang| ba)? (?=kung\b)/gi, 'hindi ko alam '],
  // What one has is an acquaintance, and not somebody famous: wala akong kilala.
  [
    /\b(may(?= kilala )|(?:wala|mayroon|marami)(?: [a-z]{2,5}){0,2}? (?:ako|ka|siya|kami|tayo|kayo|sila|po|ba)ng) kilala/gi,
    '$1 kakilala',
  ],
  [/\b(dito|diyan|doon) banda\b|\bbanda (dito|diyan|doon)\b/g, '$1$2'],
  // A tag before a comma only softens its clause.
  [/([a-z]) ha,/g, '$1,'],
  // With a linked pronoun, para is parang: para akong nahihilo.
  [/\b([Pp]ara) (?=(?:ako|ka|siya|kami|tayo|kayo|sila|ito)ng )/g, '$1ng '],
  // These pairs mean what their second word does alone.
  [/\b(sa|ang|ng) kung (?=(?:anu|sinu|alin|saan)man)/g, '$1 '],
  [/\bni kahit\b/g, 'kahit'],
  [/\bsa yung\b/g, 'sa iyong'],
  [/^(ano|sino|saan)( (?:ako|ka|siya|kami|tayo|kayo|sila))? ?man(?= [^,]+,)/i, 'kahit $1$2'],
  [/^anuman(?= ang [^,]+,)/i, 'kahit ano'],
  [/\bpalibhasa ay\b/gi, 'palibhasa'],
  [/\bgaano man(?= ka)/gi, 'kahit gaano'],
  [/^kung sino ?man ang (?=[^,]+ ay )/i, 'ang sinumang '],
  // At the start of a sentence or after sino or nasaan, iyong is "that" rather than "your".
  [/^((?:sino|nasaan) (?:ba |na )?)?iyong (?=\S+ \S)/i, '$1yung '],
  [/\bpagka([a-z]{3,})-\1\b/gi, 'napaka$1'],
  [/^kakaunti(?= ang | lang ang )/i, 'kaunti'],
  // With no predicate, both conditionals mean "otherwise".
  [/\bkapag hindi,/gi, 'kung hindi,'],
  // After wala, kung hindi before a phrase is kundi, "except".
  [/^(wala.*) kung hindi (?=(?:ang|si|ikaw|siya|sarili)\b)/i, '$1 kundi '],
  // After mauna and its pronoun, nang is na and a linker rather than a conjunction.
  [/\b(mauna) (ka|kayo) nang\b/gi, '$1 na $2ng'],
  // After wala and its pronoun, ni before a common noun is "not even", which the grammar reads in front.
  [
    /^[Ww](ala(?: na| po)* (?:ako|ka|siya|kami|tayo|kayo|sila)) ni (?!isa|minsan|an[ou]|sin[ou])([a-z]+)(?=[.,!]|$)/,
    'ni $2 ay w$1',
  ],
  // An English plural possessive in a name.
  [/([a-z]s)['’](?= [A-Z])/g, '$1'],
  // Forms write an optional plural in brackets.
  [/\(mga\)/gi, 'mga'],
  [/\bkaya['’]y\b/g, 'kaya'],
  [/\bumano(?:y| ay)\b/g, 'umano'],
  [/\u00ad/g, ''],
];

/** Whether the text is Tagalog in capitals, where a capital no longer marks a name. */
function isUpperCaseTagalog(sentence: string): boolean {
  return (
    !/[a-z]/.test(sentence) &&
    /\b(ANG|NG|SA|MGA|AY|BAWAL|HUWAG|WALANG|PO|AKO|HINDI)\b/.test(sentence) &&
    !/\b(SI|NI|KAY)\b/.test(sentence)
  );
}

export function normalizeSentence(sentence: string): string {
  const casedText = isUpperCaseTagalog(sentence) ? sentence.toLowerCase() : sentence;
  const standardText = standardizeTagalog(
    expandFractionSigns(casedText).replace(DETACHED_HONORIFIC, '$1-san').replace(LINKED_PALA, '$1 pala na '),
  );
  return RESPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    separateNumerals(standardText),
  );
}
