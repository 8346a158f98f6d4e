import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import {
  findNominalizedClause,
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  getParticle,
  type Phrase,
  type Predicate,
} from '../tree';
import {
  findArgument,
  isExistential,
  isTransitive,
  OBJECT,
  SUBJECT,
  type Argument,
  type Clause,
} from './clause-model';
import { selectSense, type PredicateSense } from './collocations';
import type { ClauseOptions, Context, NounPhrase } from './context';
import { findDegree } from './degree';
import { createPronounPhrase } from './marking';
import { generateNounPhrase, isFactual, isNounModifier } from './noun-phrase';
import { createAnaphor, listOmittedArguments } from './omitted-arguments';
import { ADVERBIAL, isAnimatePhrase, POSSESSOR, resolveRoles, type Roles } from './roles';
import { fillTemplate } from './text';

const HUMBLE_VERBS = /^(いたす|致す|伺う|参る|申す|申し上げる|おる|拝見する|いただく|頂く)$/;
const HONORIFIC_VERBS = /^(なさる|いらっしゃる|おっしゃる|召し上がる|ご存知|ご存じ)$/;

/** られる on an ichidan verb is the potential, unless the clause has an agent or reports an event. */
function isPotentialRareru(phrase: Phrase, predicate: Predicate): boolean {
  const [layer] = predicate.layers;
  if (
    !/^(一段|カ変)/.test(getHeadWord(phrase).lastToken.conjugation) ||
    !predicate.features.includes('passive')
  )
    return false;
  const hasAgent = phrase.dependents.some(
    (dependent) => /^(に|によって)$/.test(getParticle(dependent)) && isAnimatePhrase(dependent),
  );
  return !hasAgent && !layer.isProgressive && (layer.isNegative || !layer.isPast);
}

/** A polite question without a subject or an agent uses れる for respect: 受けられましたか. */
function isHonorificPassive(phrase: Phrase, { features, isPolite, isQuestion, layers }: Predicate): boolean {
  const isUnmarked = (dependent: Phrase): boolean => getParticle(dependent) === '' && dependent.isTopic;
  const namesParticipant = phrase.dependents.some(
    (dependent) =>
      /^(が|によって)$/.test(getParticle(dependent)) ||
      isUnmarked(dependent) ||
      (getParticle(dependent) === 'に' && isAnimatePhrase(dependent)),
  );
  const isAbility = /^(一段|カ変)/.test(getHeadWord(phrase).lastToken.conjugation) && !layers[0].isPast;
  return (
    features.length === 1 &&
    features[0] === 'passive' &&
    isPolite &&
    isQuestion &&
    !namesParticipant &&
    !isAbility
  );
}

/** させてください asks "let me", except in a notice or about a child: 自宅で待機させてください. */
function isCausativeRequest({ dependents }: Phrase, { layers, features }: Predicate): boolean {
  const isAboutOther = (dependent: Phrase): boolean =>
    dependent.link?.isOfficial === true ||
    (/^[をに]$/.test(getParticle(dependent)) && /子|児童|生徒/.test(getHeadWord(dependent).surface));
  return (
    layers[1]?.modal === MODALS.permission && features.includes('humble') && dependents.some(isAboutOther)
  );
}

/** Applies what the arguments and the sense contribute to the predicate's grammar. */
function adjustPredicate(phrase: Phrase, source: Predicate, sense: PredicateSense): Predicate {
  const [firstLayer, ...otherLayers] = source.layers;
  const predicate: Predicate = {
    ...source,
    layers: [{ ...firstLayer }, ...otherLayers.map((layer) => ({ ...layer }))],
    features: [...source.features],
    clitics: [...source.clitics],
  };
  if (isPotentialRareru(phrase, source))
    predicate.features = [...source.features.filter((feature) => feature !== 'passive'), 'potential'];
  if (isCausativeRequest(phrase, source))
    return {
      ...predicate,
      layers: [{ ...firstLayer }],
      mood: 'request',
      isQuestion: false,
      features: ['causative'],
    };
  if (isHonorificPassive(phrase, source)) predicate.features = ['honorific'];
  if (sense.isPotential) predicate.features.push('potential');
  const { lemma } = getHeadWord(phrase).lastToken;
  if (HUMBLE_VERBS.test(lemma)) predicate.features.push('humble');
  if (HONORIFIC_VERBS.test(lemma)) predicate.features.push('honorific');
  // A sense such as kulang for 足りない, and しか, which becomes lang, each hold one negation.
  if (hasFlag(sense.lexemes[0], 'negative')) predicate.layers[0].isNegative = false;
  const focusParticles = phrase.dependents.flatMap((dependent) => dependent.focusParticles);
  const negativeLayer = predicate.layers.find((layer) => layer.isNegative);
  if (negativeLayer && focusParticles.some(({ key }) => key === 'しか')) negativeLayer.isNegative = false;
  const countedPhrases = phrase.dependents.filter(
    (dependent) =>
      ['quantity', 'duration', 'pronoun'].includes(getHeadLexeme(dependent).kind) &&
      getHeadLexeme(dependent).semanticClass !== 'person' &&
      getHeadLexeme(dependent).kind !== 'pronoun',
  );
  if (countedPhrases.every((counted) => counted.focusParticles.length === 0))
    predicate.clitics.push(...focusParticles.flatMap(({ clitic }) => clitic ?? []));
  return predicate;
}

/** A state (疲れている) reads better as an adjective, and an event (疲れた後) as a verb. */
function selectWordClass(
  lexemes: Clause['lexemes'],
  phrase: Phrase,
  predicate: Predicate,
): Clause['lexemes'] {
  const predicativeAdjective =
    phrase.category === 'adverb' ? lexemes.find(({ kind }) => kind === 'adjective') : undefined;
  if (predicativeAdjective) return [predicativeAdjective];
  const [layer] = predicate.layers;
  const hasObject = phrase.dependents.some((dependent) => getParticle(dependent) === OBJECT);
  const isState =
    layer.isProgressive || (phrase.isAdnominal && layer.isPast && phrase.dependents.length === 0);
  const adjective = lexemes.find(({ kind }) => kind === 'adjective');
  const isDerived = predicate.features.length > 0 || predicate.mood !== 'statement';
  if (
    adjective &&
    phrase.category === 'verb' &&
    isState &&
    !isDerived &&
    (!isTransitive(lexemes) || adjective.roles) &&
    (!hasObject || adjective.roles)
  )
    return [adjective];
  const isEvent =
    phrase.category === 'verb' &&
    layer.isPast &&
    !layer.isProgressive &&
    !layer.isNegative &&
    !isExistential({ lexemes });
  const isCarrying =
    isExistential({ lexemes }) &&
    getHeadWord(phrase).lemma === '持つ' &&
    !layer.isProgressive &&
    phrase.link?.aspect === 'inherited';
  const needsVerb =
    predicate.mood !== 'statement' ||
    isCarrying ||
    isEvent ||
    (layer.modal === null &&
      predicate.layers[1]?.modal?.aspect === 'infinitive' &&
      !isExistential({ lexemes }));
  const [verb, ...otherVerbs] = lexemes.filter(
    (lexeme) => lexeme.verb && lexeme.tl !== 'mayroon' && lexeme.verb.affixClass !== 'none',
  );
  if (verb && needsVerb) return [verb, ...otherVerbs];
  return lexemes;
}

/** 本を3冊 counts the object, and 学生が3人 the subject. Returns the counted phrase. */
function findCountedPhrase(quantity: Phrase, roles: Roles): Phrase | undefined {
  const lexeme = getHeadLexeme(quantity);
  if (lexeme.kind !== 'quantity' || hasFlag(lexeme, 'measure')) return undefined;
  const candidates = [...roles].filter(
    ([phrase]) => getHeadLexeme(phrase).kind === 'noun' && !findNominalizedClause(phrase),
  );
  const findRole = (role: string): Phrase | undefined =>
    candidates.find(([, phraseRole]) => phraseRole === role)?.[0];
  return lexeme.semanticClass === 'person'
    ? candidates.find(
        ([phrase, role]) => (role === SUBJECT || role === OBJECT) && isAnimatePhrase(phrase),
      )?.[0]
    : (findRole(OBJECT) ?? findRole(SUBJECT));
}

/** Whether a nominal predicate names a person or a thing, as opposed to an activity or a quality. */
function isConcrete({ kind, semanticClass = 'abstract' }: Lexeme): boolean {
  return (
    kind === 'name' ||
    kind === 'pronoun' ||
    kind === 'quantity' ||
    (kind === 'noun' && semanticClass !== 'abstract' && semanticClass !== 'event')
  );
}

function createArguments(roles: Roles, sense: PredicateSense, context: Context): Argument[] {
  const floatingQuantities = [...roles].flatMap(([phrase, role]) => {
    const counted =
      role === ADVERBIAL && (sense.lexemes[0].verb ? findCountedPhrase(phrase, roles) : undefined);
    return counted ? [{ phrase, counted }] : [];
  });
  const subject = [...roles].find(([, role]) => role === SUBJECT)?.[0];
  const owner = subject && [...roles].find(([, role]) => role === POSSESSOR)?.[0];
  const hasObject = [...roles.values()].includes(OBJECT);
  const hasOtherSubject = (phrase: Phrase): boolean =>
    subject !== undefined && subject !== phrase && !(getHeadLexeme(subject).tl === 'ako');
  return [...roles]
    .filter(
      ([phrase]) => phrase !== owner && !floatingQuantities.some((quantity) => quantity.phrase === phrase),
    )
    .map(([phrase, role]) => {
      const quantities = floatingQuantities
        .filter(({ counted }) => counted === phrase)
        .map((quantity) => quantity.phrase);
      const isUnowned =
        (hasOtherSubject(phrase) && getHeadLexeme(phrase).semanticClass !== 'person') ||
        (isExistential(sense) && role === OBJECT);
      const possessor =
        owner && phrase === subject ? generateNounPhrase(owner, context) : isUnowned ? null : undefined;
      const noun = phrase === sense.partner ? sense.lexemes[0].noun : undefined;
      const nounPhrase = generateNounPhrase(phrase, context, {
        quantities,
        possessor,
        noun,
        isIdentified: role === SUBJECT && isConcrete(sense.lexemes[0]),
        isOwned: isExistential(sense) && role === OBJECT && ![...roles.values()].includes('に'),
      });
      const isQuotation =
        getHeadWord(phrase).quotation !== undefined && role === 'と' && phrase.dependents.length === 0;
      if (isQuotation)
        return {
          role: hasObject ? role : OBJECT,
          marker: null,
          nounPhrase: { ...nounPhrase, text: `na ${nounPhrase.text}`, isClause: true },
          isTopic: false,
        };
      return { role, marker: phrase.marker, nounPhrase, isTopic: phrase.isTopic };
    });
}

/** A quoted statement or an indirect question is the object of its verb. */
function createComplement(complement: Phrase, matrixSubject: NounPhrase | null, context: Context): Argument {
  const isQuestion = complement.link?.type === 'question' || !!complement.predicate?.isQuestion;
  const isOrder = complement.predicate?.mood !== 'statement';
  const options: ClauseOptions = {
    position: 'subordinate',
    isEmbeddedQuestion: isQuestion,
    impliedSubject: isOrder ? null : matrixSubject,
  };
  const text = fillTemplate(
    isQuestion ? 'kung {}' : 'na {}',
    context.generateClause(complement, context, options),
  );
  const nounPhrase: NounPhrase = {
    ...createPronounPhrase(''),
    text,
    head: { kind: 'noun', tl: text },
    isClause: true,
  };
  return { role: OBJECT, marker: null, nounPhrase, isTopic: false };
}

/** 泳ぐのが好き and 理解するのは難しい take an infinitive: gustong lumangoy, mahirap intindihin. */
function findInfinitivePhrase(nominals: Phrase[], lexeme: Lexeme): Phrase | undefined {
  const takesInfinitive =
    lexeme.kind === 'adjective' || lexeme.verb?.affixClass === 'none' || hasFlag(lexeme, 'purpose');
  return nominals.find((phrase) => {
    const clause = findNominalizedClause(phrase);
    const isCoreArgument = /^[がをに]?$/.test(getParticle(phrase)) && phrase.dependents.length === 1;
    return (
      takesInfinitive &&
      lexeme.tl !== 'mayroon' &&
      isCoreArgument &&
      clause !== undefined &&
      !isFactual(clause)
    );
  });
}

function isComplement({ link }: Phrase): boolean {
  return link?.type === 'quotation' || link?.type === 'question';
}

/** Selects the sense of `phrase`, resolves the roles of its dependents and translates its noun phrases. */
export function buildClause(
  phrase: Phrase,
  source: Predicate,
  outerContext: Context,
  options: ClauseOptions,
): Clause {
  const sense = selectSense(phrase, outerContext.collocations, options.mood !== undefined);
  const predicate = adjustPredicate(phrase, source, sense);
  const lexemes = selectWordClass(sense.lexemes, phrase, predicate);
  // The た of 着いた場合 only orders events, so an adverbial clause is in the past when its main clause is.
  const isOwnPast = getOuterLayer(predicate).isPast || predicate.layers[0].isPast;
  const isPast =
    phrase.link?.type === 'adverbial' || phrase.link?.aspect === 'inherited'
      ? outerContext.isPast
      : isOwnPast;
  const context = { ...outerContext, isPast };
  const absorbed = sense.isAbsorbed ? sense.partner : null;
  const dependents = phrase.dependents.filter(
    (dependent) => dependent !== absorbed && !isNounModifier(dependent, phrase),
  );
  const clauses = dependents.filter((dependent) => dependent.predicate);
  const complements = clauses.filter(isComplement);
  // 少し is a quantity with a verb, and a degree with an adjective.
  const isAdverb = (dependent: Phrase): boolean =>
    dependent.category !== 'noun' ||
    (!lexemes[0].verb && !dependent.marker && findDegree(dependent) !== undefined);
  const allNominals = dependents.filter((dependent) => !dependent.predicate && !isAdverb(dependent));
  const infinitivePhrase = findInfinitivePhrase(allNominals, lexemes[0]);
  const infinitiveClause = infinitivePhrase && findNominalizedClause(infinitivePhrase);
  const nominals = allNominals.filter((nominal) => nominal !== infinitivePhrase);
  const fillsObject = complements.length > 0 || infinitivePhrase !== undefined;
  const isNominalPredicate = phrase.category === 'noun';
  const roles = resolveRoles({
    predicate,
    lexemes,
    nominals,
    isNominalPredicate,
    filledRoles: fillsObject ? [OBJECT] : [],
  });

  const nominalArguments = createArguments(roles, { ...sense, lexemes }, context);
  const subject = findArgument({ arguments: nominalArguments }, SUBJECT);
  const speaker =
    context.isImpersonal || context.isAddressed || !predicate.layers.some(({ modal }) => modal)
      ? null
      : createPronounPhrase('ako');
  const matrixSubject = subject ? createAnaphor(subject.nounPhrase) : speaker;

  const clause: Clause = {
    phrase,
    predicate,
    lexemes,
    arguments: [
      ...nominalArguments,
      ...complements.map((complement) => createComplement(complement, matrixSubject, context)),
    ],
    adverbs: dependents.filter((dependent) => !dependent.predicate && isAdverb(dependent)),
    subordinates: clauses.filter((dependent) => !isComplement(dependent)),
    infinitive: infinitiveClause
      ? context.generateClause(infinitiveClause, context, {
          position: 'subordinate',
          form: 'infinitive',
          impliedSubject: null,
        })
      : '',
    includesSubject:
      absorbed !== null &&
      /^[がの]?$/.test(getParticle(absorbed)) &&
      !isTransitive(getHeadWord(phrase).lexemes) &&
      !sense.isPotential &&
      getHeadLexeme(absorbed).semanticClass !== 'body',
    context,
    options,
  };
  return { ...clause, arguments: [...listOmittedArguments(clause), ...clause.arguments] };
}
