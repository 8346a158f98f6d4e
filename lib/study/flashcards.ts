import { getLocalDate } from '@/lib/dates';
import type { Entry } from '@/lib/dictionary/entry';
import {
  countCardsStartedOn,
  getCards,
  listCardIds,
  listDueCardIds,
  listUpcomingCardIds,
} from '@/lib/storage/cards';

import type { StudyContext } from './context';
import { getDueTime, gradeCard, type CardState, type Grade } from './scheduler';
import { pickVariedEntries } from './synonyms';
import { openWordPool, type WordPool } from './word-pool';

const NEW_CARDS_PER_DAY = 10;
/** A longer backlog is split into rounds. */
const MAXIMUM_DUE_CARDS_PER_ROUND = 50;
/** A card graded Again returns after this many others. */
const AGAIN_OFFSET = 4;

export interface Flashcard {
  entry: Entry;
  /** Null for a new card. */
  state: CardState | null;
}

export interface DeckStatus {
  /** The due cards and the new ones that can still be started today. */
  availableCount: number;
  /** When the first card that is not due yet becomes due; null when the source has none. */
  nextDueTime: Date | null;
}

/** Of two synonyms, which would have the same front, the less frequent waits for another day. */
async function listNewEntries({ database, now }: StudyContext, pool: WordPool): Promise<Entry[]> {
  const count = NEW_CARDS_PER_DAY - (await countCardsStartedOn(database, getLocalDate(now)));
  if (count <= 0) return [];
  const excludedIds = new Set(await listCardIds(database));
  const candidates = await pool.listEntries({ excludedIds, limit: 2 * count });
  return pickVariedEntries(candidates, count);
}

async function listDueIds({ database, now }: StudyContext, pool: WordPool): Promise<string[]> {
  return pool.filterIds(await listDueCardIds(database, now));
}

/** Returns the due cards, then today's new ones; null when the source has no words at all. */
export async function loadFlashcardRound(context: StudyContext): Promise<Flashcard[] | null> {
  const pool = await openWordPool(context);
  if ((await pool.listEntries({ limit: 1 })).length === 0) return null;
  const dueIds = await listDueIds(context, pool);
  const roundIds = dueIds.slice(0, MAXIMUM_DUE_CARDS_PER_ROUND);
  const states = await getCards(context.database, roundIds);
  const newEntries = roundIds.length === dueIds.length ? await listNewEntries(context, pool) : [];
  return [...(await pool.getEntries(roundIds)), ...newEntries].map((entry) => ({
    entry,
    state: states.get(entry.id) ?? null,
  }));
}

export async function countDueCards(context: StudyContext): Promise<number> {
  return (await listDueIds(context, await openWordPool(context))).length;
}

export async function loadDeckStatus(context: StudyContext): Promise<DeckStatus> {
  const pool = await openWordPool(context);
  const nextIds = await pool.filterIds(await listUpcomingCardIds(context.database, context.now), 1);
  const [nextCard] = (await getCards(context.database, nextIds)).values();
  return {
    availableCount: (await listDueIds(context, pool)).length + (await listNewEntries(context, pool)).length,
    nextDueTime: nextCard ? getDueTime(nextCard) : null,
  };
}

/** Removes the first card of `queue`. After Again, it returns later in the round. */
export function advanceQueue(queue: readonly Flashcard[], grade: Grade, now: Date): Flashcard[] {
  const [card, ...otherCards] = queue;
  if (!card || grade !== 'again') return otherCards;
  const lapsedCard = { entry: card.entry, state: gradeCard(card.state, grade, now) };
  return [...otherCards.slice(0, AGAIN_OFFSET), lapsedCard, ...otherCards.slice(AGAIN_OFFSET)];
}
