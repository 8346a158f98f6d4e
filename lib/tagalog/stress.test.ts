import type { AffixClass } from '@/lib/dictionary/entry';
import { createVerbEntry } from '@/test/fixtures/sample-entries';

import { inflectStressedVerb } from './stress';

type VerbCase = [infinitive: string, affixClass: AffixClass, root: string, expectedAspects: string];

function listAspects(...parameters: Parameters<typeof inflectStressedVerb>) {
  const forms = inflectStressedVerb(...parameters);
  return [forms?.completed, forms?.ongoing, forms?.future].join(', ');
}

it.each<VerbCase>([
  ['kumáin', 'um', 'kain', 'kumáin, kumakáin, kakáin'],
  ['uminóm', 'um', 'inom', 'uminóm, umiinóm, iinóm'],
  ['maglútò', 'mag', 'luto', 'naglútò, naglulútò, maglulútò'],
  ['magsalitâ', 'mag', 'salita', 'nagsalitâ, nagsasalitâ, magsasalitâ'],
  ['mag-ísip-ísip', 'mag', 'isip', 'nag-ísip-ísip, nag-iísip-ísip, mag-iísip-ísip'],
  ['ibigáy', 'i', 'bigay', 'ibinigáy, ibinibigáy, ibibigáy'],
  ['tulúngan', 'an', 'tulong', 'tinulúngan, tinutulúngan, tutulúngan'],
  ['sumakít ang úlo', 'um', 'sakit', 'sumakít ang úlo, sumasakít ang úlo, sasakít ang úlo'],
])('keeps the stress of %s in every aspect', (infinitive, affixClass, root, expectedAspects) => {
  expect(listAspects(createVerbEntry(infinitive, affixClass, root), [])).toBe(expectedAspects);
});

it.each<VerbCase>([
  ['kaínin', 'in', 'kain', 'kináin, kinakáin, kakaínin'],
  ['basáhin', 'in', 'basa', 'binása, binabása, babasáhin'],
  ['lutúin', 'in', 'luto', 'nilútò, nilulútò, lulutúin'],
  ['pakaínin', 'pa-in', 'kain', 'pinakáin, pinapakáin, papakaínin'],
])('moves the stress of %s back where the suffix drops', (infinitive, affixClass, root, expectedAspects) => {
  const relatedWords = ['kumáin', 'bumása', 'maglútò'];
  expect(listAspects(createVerbEntry(infinitive, affixClass, root), relatedWords)).toBe(expectedAspects);
});

it.each([
  ['inumín', 'inom', 'uminóm', 'ininóm'],
  ['bilhín', 'bili', 'bumilí', 'binilí'],
  ['gawín', 'gawa', 'gumawâ', 'ginawâ'],
])('stresses the last syllable of %s, from %s, when %s agrees', (infinitive, root, relatedWord, expected) => {
  const entry = createVerbEntry(infinitive, 'in', root);
  expect(inflectStressedVerb(entry, [relatedWord])?.completed).toBe(expected);
});

it.each([
  ['doblehín', 'doble', 'dóble', 'dinoble, dinodoble, dodoblehín'],
  ['tingaláin', 'tingala', 'tumingalâ', 'tiningala, tinitingala, titingaláin'],
])(
  'leaves the stem of %s, from %s, unmarked when %s disagrees',
  (infinitive, root, relatedWord, expected) => {
    expect(listAspects(createVerbEntry(infinitive, 'in', root), [relatedWord])).toBe(expected);
  },
);

it('leaves irregular forms unmarked', () => {
  const entry = createVerbEntry('kúnin', 'in', 'kuha');
  const irregularForms = { completed: 'kinuha', ongoing: 'kinukuha', future: 'kukunin' };
  const irregularEntry = { ...entry, verb: entry.verb && { ...entry.verb, irregularForms } };
  expect(listAspects(irregularEntry, ['kumúha'])).toBe('kinuha, kinukuha, kukúnin');
});

it('leaves an English stem unmarked', () => {
  expect(listAspects(createVerbEntry('mag-text', 'mag', 'text'), [])).toBe(
    'nag-text, nagte-text, magte-text',
  );
});
