import fc from 'fast-check';

import type { Entry } from '@/lib/dictionary/entry';
import { INFLECTION_CASES } from '@/test/fixtures/inflection-cases';
import { createEntry, createSense, createVerbEntry } from '@/test/fixtures/sample-entries';

import { ASPECTS } from './aspect';
import { inflectVerb, listWordForms } from './inflection';
import { deriveFromRoot, listRootCandidates } from './productive-affixes';

function createAdjective(headword: string, root: string | null): Entry {
  return createEntry(headword, createSense('いい'), { pos: 'adjective', root });
}

describe('inflectVerb', () => {
  test.each(INFLECTION_CASES)(
    'inflects %s (%s)',
    (infinitive, affixClass, root, completed, ongoing, future) => {
      expect(inflectVerb(createVerbEntry(infinitive, affixClass, root))).toEqual({
        infinitive,
        completed,
        ongoing,
        future,
      });
    },
  );

  test('prefers listed irregular forms', () => {
    const irregularForms = { completed: 'kinuha', ongoing: 'kinukuha', future: 'kukunin' };
    const forms = inflectVerb({
      tl: 'kunin',
      root: 'kuha',
      verb: { affixClass: 'in', voice: 'object', irregularForms },
    });
    expect(forms).toEqual({ infinitive: 'kunin', ...irregularForms });
  });

  test('inflects a verb of no affix class by its listed forms', () => {
    const irregularForms = { completed: 'naging', ongoing: 'nagiging', future: 'magiging' };
    const forms = inflectVerb({
      tl: 'maging',
      root: null,
      verb: { affixClass: 'none', voice: 'actor', irregularForms },
    });
    expect(forms).toEqual({ infinitive: 'maging', ...irregularForms });
  });

  test('returns null for a pseudo-verb', () => {
    expect(inflectVerb(createVerbEntry('gusto', 'none', 'gusto'))).toBeNull();
  });
});

describe('listWordForms', () => {
  test.each([
    ['nakatutulong', ['ongoing'], createVerbEntry('makatulong', 'maka', 'tulong')],
    ['ipinakikita', ['ongoing'], createVerbEntry('ipakita', 'ipa', 'kita')],
    ['linuto', ['completed'], createVerbEntry('lutuin', 'in', 'luto')],
    ['binigay', ['completed'], createVerbEntry('ibigay', 'i', 'bigay')],
    ['ini-eedit', ['ongoing'], createVerbEntry('i-edit', 'i', 'edit')],
    ['dadating', ['future'], createVerbEntry('dumating', 'um', 'dating')],
    ['kararating', ['recentlyCompleted'], createVerbEntry('dumating', 'um', 'dating')],
    ['pag-aaral', ['gerund'], createVerbEntry('mag-aral', 'mag', 'aral')],
    ['pakiabot', ['request'], createVerbEntry('iabot', 'i', 'abot')],
    ['nabili', ['ability', 'completed'], createVerbEntry('bilhin', 'in', 'bili')],
    [
      'nagkwento',
      ['variant', 'completed'],
      { ...createVerbEntry('magkuwento', 'mag', 'kuwento'), variants: ['magkwento'] },
    ],
    ['magaganda', ['plural'], createAdjective('maganda', 'ganda')],
    ['napakadami', ['intensive'], createAdjective('marami', 'dami')],
    ['napakamahal', ['intensive'], createAdjective('mahal', null)],
    ['pinakamalaki', ['superlative'], createAdjective('malaki', 'laki')],
  ])('generates %s as %j', (form, steps, entry) => {
    expect(listWordForms(entry)).toContainEqual({ form, steps });
  });

  test('does not list the completed form of an English stem as ongoing', () => {
    const forms = listWordForms(createVerbEntry('i-scan', 'i', 'scan'));
    expect(forms).not.toContainEqual({ form: 'ini-scan', steps: ['ongoing'] });
  });

  test('gives a noun no form but its headword', () => {
    expect(listWordForms(createEntry('Maynilà', createSense('マニラ')))).toEqual([
      { form: 'maynila', steps: [] },
    ]);
  });
});

describe('productive affixes', () => {
  test.each([
    ['nagtataxi', 'taxi'],
    ['pinagbayaran', 'bayad'],
    ['tinakpan', 'takip'],
    ['namimitas', 'pitas'],
    ['lulutuin', 'luto'],
    ['kasingtaas', 'taas'],
  ])('derives %s from %s', (word, root) => {
    expect(listRootCandidates(word)).toContain(root);
    expect(deriveFromRoot(root, word)?.[0]).toBe('affixed');
  });

  test('rejects a root whose affixation does not give the word', () => {
    expect(deriveFromRoot('taxi', 'nagkotaxi')).toBeNull();
  });

  test('finds the root of every aspect of a regular verb', () => {
    const roots = fc.stringMatching(/^[bklst][aiu][bklst][ai][klst]$/);
    const affixes = fc.constantFrom(
      ['mag', 'mag', ''],
      ['maka', 'maka', ''],
      ['ipa', 'ipa', ''],
      ['i', 'i', ''],
      ['in', '', 'in'],
      ['pag-an', 'pag', 'an'],
    );
    fc.assert(
      fc.property(
        roots,
        affixes,
        fc.constantFrom(...ASPECTS),
        (root, [affixClass, prefix, suffix], aspect) => {
          const form = inflectVerb(createVerbEntry(prefix + root + suffix, affixClass, root))?.[aspect] ?? '';
          expect(listRootCandidates(form)).toContain(root);
          expect(deriveFromRoot(root, form)).not.toBeNull();
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
