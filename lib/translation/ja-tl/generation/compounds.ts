import { hasFlag, type Lexeme } from '../lexicon';
import { capitalize, fillTemplate, joinLinked, joinWords } from './text';

/** A modifier of these classes names where its head is, and takes sa: klase sa Ingles. */
const LOCATIVE_CLASSES = ['place', 'language'];
/** A place says whose, not where, a head of these classes is: istasyon ng Tokyo. */
const OWNED_BY_PLACE_CLASSES = ['place', 'organization'];

/** Returns `head` with the text of a longer compound, which no dictionary entry has. */
function extendLexeme(head: Lexeme, tl: string): Lexeme {
  return {
    ...head,
    tl,
    entryId: undefined,
    noun: undefined,
    template: head.kind === 'quantity' ? joinLinked(tl, '{}') : undefined,
  };
}

function applySuffix(base: Lexeme, suffix: Lexeme): Lexeme {
  const variant =
    suffix.roles?.[base.kind] ??
    (base.kind === 'noun'
      ? suffix.roles?.[base.semanticClass === 'time' ? 'period' : (base.semanticClass ?? '')]
      : undefined);
  const tl = fillTemplate(variant ?? suffix.tl, base.tl);
  const flags = [...(base.flags ?? []), ...(suffix.flags ?? [])].filter((flag) => flag !== 'owned');
  // A title (さん) shows that an unknown word is a personal name.
  if (hasFlag(suffix, 'title')) return { ...base, tl, semanticClass: 'person' };
  if (!suffix.semanticClass) return { ...extendLexeme(base, tl), flags };
  const isName = base.kind === 'name' && suffix.semanticClass !== 'person';
  return {
    kind: suffix.semanticClass === 'time' ? 'time' : 'noun',
    tl,
    flags: isName ? [...flags, 'definite'] : flags,
    semanticClass: suffix.semanticClass,
  };
}

function combineWithName(name: Lexeme, head: Lexeme): Lexeme {
  if (head.kind === 'name')
    return {
      ...extendLexeme(head, joinWords(name.tl, head.tl)),
      semanticClass: head.semanticClass ?? name.semanticClass,
    };
  if (hasFlag(head, 'title') && name.semanticClass !== 'place') {
    const title = head.tl.endsWith('.') ? head.tl : joinLinked(head.tl, '{}');
    return { kind: 'name', tl: fillTemplate(capitalize(title), name.tl), semanticClass: 'person' };
  }
  const isAcronym = /^[A-Z0-9]+$/.test(name.tl);
  const tl =
    name.semanticClass || isAcronym
      ? joinWords(head.tl, getConnector(name, head), name.tl)
      : joinLinked(head.tl, name.tl);
  return { ...extendLexeme(head, tl), flags: ['definite'] };
}

/** The genitive of these nouns tells what they are for: allergy sa gamot, bayad sa kuryente. */
const SA_COMPLEMENT_NOUN =
  /^(allergy|alerhiya|gamot|bakuna|bayad|gastos|aplikasyon|paghahanda|pag-iwas|solusyon|sagot|eksperto|karanasan|problema|suporta|tulong|pagsusulit|klase|insurance|pagsasanay|kontrata)$/;

export function takesSaComplement(head: Lexeme, modifier: Pick<Lexeme, 'kind' | 'semanticClass'>): boolean {
  const isOwner =
    modifier.kind !== 'noun' || ['person', 'organization', 'animal'].includes(modifier.semanticClass ?? '');
  return !isOwner && SA_COMPLEMENT_NOUN.test(head.tl);
}

function getConnector({ semanticClass = 'abstract', kind }: Lexeme, head: Lexeme): string {
  if (kind === 'name' && semanticClass === 'person') return 'ni';
  const isBodyIllness = semanticClass === 'body' && head.semanticClass === 'illness';
  const isLocation =
    LOCATIVE_CLASSES.includes(semanticClass) && !OWNED_BY_PLACE_CLASSES.includes(head.semanticClass ?? '');
  return isBodyIllness ||
    isLocation ||
    takesSaComplement(head, { semanticClass, kind }) ||
    head.kind === 'adjective'
    ? 'sa'
    : 'ng';
}

function combineWithTime(time: Lexeme, head: Lexeme): Lexeme {
  const flags = [...(time.flags ?? []), ...(head.flags ?? []).filter((flag) => flag !== 'clock')];
  const connector = hasFlag(head, 'clock') ? 'nang' : head.kind === 'date' ? 'ng' : '';
  return { ...time, tl: joinWords(time.tl, connector, head.tl), flags };
}

function modifyHead(modifier: Lexeme, head: Lexeme): Lexeme {
  if (head.kind === 'suffix') return applySuffix(modifier, head);
  if (modifier.kind === 'prefix')
    return extendLexeme(head, fillTemplate(modifier.roles?.[head.kind] ?? modifier.tl, head.tl));
  if (modifier.kind === 'date' || modifier.kind === 'time') return combineWithTime(modifier, head);
  if (head.kind === 'time') return { ...head, tl: joinWords(head.tl, 'ng', modifier.tl) };
  if (head.kind === 'quantity') {
    // 予報区1 is a label, and りんご3個 a count.
    const isLabel = /^[0-9.,]+$/.test(head.tl);
    return extendLexeme(
      modifier,
      isLabel ? joinWords(modifier.tl, head.tl) : fillTemplate(head.template ?? head.tl, modifier.tl),
    );
  }
  if (modifier.kind === 'quantity')
    return extendLexeme(head, fillTemplate(modifier.template ?? modifier.tl, head.tl));
  if (modifier.kind === 'name') return combineWithName(modifier, head);
  const isApposition =
    head.kind === 'name' || (modifier.semanticClass === 'person' && head.semanticClass === 'person');
  if (modifier.kind === 'adjective' || isApposition)
    return extendLexeme(head, joinLinked(modifier.tl, head.tl));
  return extendLexeme(head, joinWords(head.tl, getConnector(modifier, head), modifier.tl));
}

/** An affix that stands alone has nothing to fill its template. */
function detachAffix(lexeme: Lexeme): Lexeme {
  if (!lexeme.tl.includes('{}')) return lexeme;
  const tl = lexeme.tl.replace(/(?: ng| sa| na| ang)? ?\{\}~?/, '').trim();
  return { ...lexeme, tl, kind: lexeme.kind === 'suffix' || lexeme.kind === 'prefix' ? 'noun' : lexeme.kind };
}

/** A prefix or an adjective belongs to the word after it: 技術・国際|業務. */
function bindLeadingModifiers(lexemes: Lexeme[]): Lexeme[] {
  return lexemes.reduceRight<Lexeme[]>(([next, ...rest], lexeme) => {
    if (!next) return [lexeme];
    const isBound =
      (lexeme.kind === 'prefix' || (lexeme.kind === 'adjective' && next.kind === 'noun')) &&
      next.kind !== 'suffix';
    return isBound
      ? [modifyHead(lexeme, next.kind === 'prefix' ? detachAffix(next) : next), ...rest]
      : [lexeme, next, ...rest];
  }, []);
}

/** Combines the words of a Japanese compound, whose head is last, into one Tagalog noun, whose head is first. */
export function combineNouns(lexemes: [Lexeme, ...Lexeme[]]): Lexeme {
  const [first = lexemes[0], ...others] = bindLeadingModifiers(lexemes);
  return others.reduce(
    (compound, lexeme) => modifyHead(compound, lexeme.kind === 'suffix' ? lexeme : detachAffix(lexeme)),
    detachAffix(first),
  );
}
