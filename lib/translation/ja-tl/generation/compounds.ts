import { hasFlag, type Lexeme } from '../lexicon';
import { fillTemplate, joinLinked, joinWords } from './text';

/** A noun of these classes names where its head is, and takes sa: sakit sa atay, klase sa Ingles. */
const LOCATIVE_CLASSES = ['place', 'language'];

function applySuffix(base: Lexeme, suffix: Lexeme): Lexeme {
  const variant = suffix.roles?.[base.kind] ?? suffix.roles?.[base.semanticClass ?? ''];
  const tl = fillTemplate(variant ?? suffix.tl, base.tl);
  const flags = [...(base.flags ?? []), ...(suffix.flags ?? [])];
  if (suffix.semanticClass === 'time') return { kind: 'time', tl, flags, semanticClass: 'time' };
  // A title (さん) shows that an unknown word is a personal name.
  if (hasFlag(suffix, 'title')) return { ...base, tl, semanticClass: 'person' };
  const template = base.template && joinLinked(tl, '{}');
  return suffix.semanticClass
    ? { kind: 'noun', tl, flags, semanticClass: suffix.semanticClass }
    : { ...base, tl, flags, template };
}

function modifyHead(modifier: Lexeme, head: Lexeme): Lexeme {
  const combine = (tl: string): Lexeme => ({
    ...head,
    tl,
    entryId: undefined,
    template: head.template && joinLinked(tl, '{}'),
  });
  if (head.kind === 'suffix') return applySuffix(modifier, head);
  if (modifier.kind === 'prefix') return combine(fillTemplate(modifier.tl, head.tl));
  if (modifier.kind === 'name' && head.kind === 'name') {
    return {
      ...combine(joinWords(modifier.tl, head.tl)),
      semanticClass: head.semanticClass ?? modifier.semanticClass,
    };
  }
  if (modifier.kind === 'name' && hasFlag(head, 'title') && modifier.semanticClass !== 'place') {
    return { kind: 'name', tl: joinWords(head.tl, modifier.tl), semanticClass: 'person' };
  }
  if (modifier.kind === 'date' || modifier.kind === 'time') {
    return {
      ...head,
      ...modifier,
      tl: joinWords(modifier.tl, head.kind === 'date' && hasFlag(head, 'clock') && 'nang', head.tl),
    };
  }
  if (head.kind === 'quantity') {
    const isLabel = /^[0-9.,]+$/.test(head.tl);
    return {
      ...modifier,
      tl: isLabel ? joinWords(modifier.tl, head.tl) : fillTemplate(head.template ?? head.tl, modifier.tl),
    };
  }
  if (modifier.kind === 'quantity') return combine(fillTemplate(modifier.template ?? modifier.tl, head.tl));
  if (modifier.kind === 'adjective' || head.kind === 'name' || head.kind === 'adjective') {
    return combine(
      head.kind === 'adjective' && modifier.kind !== 'adjective'
        ? `${head.tl} sa ${modifier.tl}`
        : joinLinked(modifier.tl, head.tl),
    );
  }
  if (modifier.kind === 'name' && !modifier.semanticClass) return combine(joinLinked(head.tl, modifier.tl));
  const isBodyIllness = modifier.semanticClass === 'body' && head.semanticClass === 'illness';
  const isLocative =
    LOCATIVE_CLASSES.includes(modifier.semanticClass ?? '') &&
    !['place', 'organization'].includes(head.semanticClass ?? '');
  return combine(joinWords(head.tl, isLocative || isBodyIllness ? 'sa' : 'ng', modifier.tl));
}

/** Combines the words of a Japanese compound, whose head is last, into one Tagalog noun, whose head is first. */
export function combineNouns([first, ...others]: [Lexeme, ...Lexeme[]]): Lexeme {
  // A suffix that stands alone has nothing to fill its template.
  const base =
    first.kind === 'suffix' || (first.kind === 'prefix' && others.length === 0)
      ? { ...first, kind: 'noun' as const, tl: fillTemplate(first.tl, '').replace(/ (ng|sa|na)$/, '') }
      : first;
  return others.reduce(modifyHead, base);
}
