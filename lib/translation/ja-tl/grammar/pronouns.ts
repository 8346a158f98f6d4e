export type NounCase = 'ang' | 'ng' | 'sa';

export interface Pronoun extends Record<NounCase, string> {
  /** The form that precedes a noun: aking bahay. Only personal pronouns have one. */
  possessive?: string;
}

function definePersonalPronoun(ang: string, ng: string, possessive: string): Pronoun {
  return { ang, ng, sa: `sa ${possessive}`, possessive };
}

/** By the ang form, which is how the lexicon names them. */
export const PRONOUNS = new Map<string, Pronoun>(
  Object.entries({
    ako: definePersonalPronoun('ako', 'ko', 'akin'),
    ikaw: definePersonalPronoun('ikaw', 'mo', 'iyo'),
    siya: definePersonalPronoun('siya', 'niya', 'kanya'),
    kami: definePersonalPronoun('kami', 'namin', 'amin'),
    tayo: definePersonalPronoun('tayo', 'natin', 'atin'),
    kayo: definePersonalPronoun('kayo', 'ninyo', 'inyo'),
    sila: definePersonalPronoun('sila', 'nila', 'kanila'),
    ito: { ang: 'ito', ng: 'nito', sa: 'dito' },
    iyan: { ang: 'iyan', ng: 'niyan', sa: 'diyan' },
    iyon: { ang: 'iyon', ng: 'niyon', sa: 'doon' },
    dito: { ang: 'dito', ng: 'dito', sa: 'dito' },
    diyan: { ang: 'diyan', ng: 'diyan', sa: 'diyan' },
    doon: { ang: 'doon', ng: 'doon', sa: 'doon' },
    sino: { ang: 'sino', ng: 'nino', sa: 'kanino' },
    ano: { ang: 'ano', ng: 'ng ano', sa: 'saan' },
    saan: { ang: 'saan', ng: 'saan', sa: 'saan' },
    kailan: { ang: 'kailan', ng: 'kailan', sa: 'kailan' },
  }),
);

/** Second-position clitics in the order in which they follow their host. */
export const CLITIC_ORDER = [
  ...['ka', 'ko', 'mo'],
  ...[
    'na',
    'pa',
    'nga',
    'din',
    'pa rin',
    'lang',
    'naman',
    'raw',
    'po',
    'ba',
    'muna',
    'kasi',
    'kaya',
    'pala',
    'sana',
    'yata',
  ],
  ...[
    'kita',
    'niya',
    'namin',
    'natin',
    'ninyo',
    'nila',
    'nito',
    'ako',
    'siya',
    'kami',
    'tayo',
    'kayo',
    'sila',
    'ito',
    'iyan',
    'iyon',
  ],
  ...['agad', 'ulit', 'kailanman'],
];
