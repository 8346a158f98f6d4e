import { attachLinker } from '@/lib/tagalog/linker';

/** Capitalises the first letter, unless it starts a web or e-mail address. */
export function capitalize(text: string): string {
  if (/^(?:https?:|www\.|\S+@)/.test(text)) return text;
  return text.replace(/^(["(]*)(.)/, (_, opening: string, letter: string) => opening + letter.toUpperCase());
}

/** Joins the parts that are not empty. */
export function joinWords(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

/** A word that its letters show to be English, and whose final e is silent: certificate, insurance. */
const SILENT_FINAL_E = /(?:^| )(?=[a-z]*[cfvxz])[a-z]+[^aeiou ]e$/;

/** Joins two parts with the linker, which writing omits after digits: magandang bahay, 20 tao. */
export function joinLinked(left: string, right: string): string {
  if (!left || !right) return left || right;
  if (SILENT_FINAL_E.test(left)) return `${left} na ${right}`;
  return `${/[0-9]$/.test(left) ? left : attachLinker(left)} ${right}`;
}

/** Puts `text` for the {} of `template`. A ~ after it is the linker: "{}~ ito" gives "bahay na ito". */
export function fillTemplate(template: string, text: string): string {
  const [before = '', after = ''] = template.split('{}');
  if (!template.includes('{}')) return joinWords(template, text);
  if (after.startsWith('~')) return before + joinLinked(text, after.slice(1).trimStart());
  return `${before}${text}${after}`.trim();
}

/** Splits a predicate after the words that take the clitics: "kaibigan | ni Ana", "masama | ang pakiramdam". */
export function splitPredicate(text: string): [head: string, tail: string] {
  const [, head = text, tail = ''] = /^((?:\S+ )??\S+) ((?:ang|ng|ni|sa|para|tulad) .*)$/.exec(text) ?? [];
  return [head, tail];
}
