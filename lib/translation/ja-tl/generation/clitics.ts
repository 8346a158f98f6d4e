import { CLITIC_ORDER } from '../grammar/pronouns';
import type { Head } from '../transfer/clause-model';
import { joinLinked, joinWords } from './text';

/** These words take the linker only on a clitic: "huwag kumain", but "huwag kang kumain". */
const UNLINKED_WORD = /^(huwag|dapat|bawal|ayaw|madalas|mahirap|hirap|magaling|masarap|mabilis|mabagal)$/;

/** Orders `clitics`, and fuses ko and ka into kita. */
function sortClitics(clitics: string[]): string[] {
  const unique = [...new Set(clitics)];
  const isFused = unique.includes('ko') && unique.includes('ka');
  const forms = isFused ? ['kita', ...unique.filter((clitic) => clitic !== 'ko' && clitic !== 'ka')] : unique;
  const getRank = (clitic: string): number =>
    CLITIC_ORDER.includes(clitic) ? CLITIC_ORDER.indexOf(clitic) : CLITIC_ORDER.indexOf('yata');
  return forms.sort((left, right) => getRank(left) - getRank(right));
}

/** din and daw begin with r after a vowel, w or y. */
function appendClitic(text: string, clitic: string): string {
  if (!/^(din|raw)$/.test(clitic)) return joinWords(text, clitic);
  return joinWords(text, (/[aeiouwy]$/.test(text) ? 'r' : 'd') + clitic.slice(1));
}

/** Puts `clitics` after the first head that can take them, and links the heads to one another and to `rest`. */
export function placeClitics(heads: Head[], clitics: string[], rest: string): string {
  const [first, ...others] = heads.filter((head) => head.text !== '');
  // An opener that is a clause of its own takes the question particle: "may posibilidad ba na".
  if (first?.attachment === 'opener' && /^(may|walang) .* na$/.test(first.text) && clitics.includes('ba')) {
    return joinWords(
      first.text.replace(/^walang (.*) na$/, 'wala bang $1 na').replace(/^(may .*) na$/, '$1 ba na'),
      placeClitics(
        others,
        clitics.filter((clitic) => clitic !== 'ba'),
        rest,
      ),
    );
  }
  const visibleHeads = first ? [first, ...others] : [];
  const firstHostIndex = visibleHeads.findIndex((head) => head.attachment !== 'opener');
  const hostIndex = firstHostIndex < 0 ? visibleHeads.length - 1 : firstHostIndex;
  if (hostIndex < 0) return joinWords(...sortClitics(clitics), rest);
  return visibleHeads.reduceRight((following, { text, attachment }, index) => {
    const hosted = index === hostIndex ? sortClitics(clitics).reduce(appendClitic, text) : text;

    // Without a clitic, mayroon shortens to may.
    if (hosted === 'mayroon' && attachment === 'linked' && following) return joinWords('may', following);
    const dropsLinker = UNLINKED_WORD.test(hosted);
    return attachment === 'linked' && !dropsLinker
      ? joinLinked(hosted, following)
      : joinWords(hosted, following);
  }, rest);
}
