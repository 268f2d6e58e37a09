import type { FoodRecord } from '../food-record';
import { namedWords, searchWords, slipsBetween } from './words';

const RESULT_LIMIT = 25;
const MOST_QUERY_WORDS = 8;

/** The lowest total cost ranks first. */
const COST = {
  unfinishedWord: 6,
  typo: 9,
  /** Times the share of the word that is mistyped: "coke" is unlikely to mean "cake". */
  mistypedShare: 24,
  /** In "Bread, egg" the query "egg" only describes the food. */
  wordAfterComma: 4,
  /** "Egg white" is further from "egg" than "Egg, boiled" is. */
  extraWordBeforeComma: 1.5,
  extraWordAfterComma: 0.25,
  loadedGeneric: 8,
  packaged: 13,
};

interface Candidate {
  food: FoodRecord;
  words: string[];
  /** The words before the name's first comma or bracket, which say what the food is. */
  head: string[];
}

export function toCandidate(food: FoodRecord): Candidate {
  return { food, words: namedWords(food), head: searchWords(food.name.split(/[,(]/)[0] ?? '') };
}

export function queryWords(query: string): string[] {
  return [...new Set(searchWords(query))].slice(0, MOST_QUERY_WORDS);
}

/** The candidates that match every word, best first. Equals keep their order; a name appears once. */
export function rankFoods(query: string[], candidates: Candidate[]): FoodRecord[] {
  if (query.length === 0) return [];
  const matchers = query.map(wordMatcher);
  const ranked = candidates
    .map((candidate) => ({ candidate, cost: totalCost(matchers, candidate) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  const distinct = new Map<string, FoodRecord>();
  for (const { candidate } of ranked) {
    const key = candidate.words.join(' ');
    if (!distinct.has(key)) distinct.set(key, candidate.food);
  }
  return [...distinct.values()].slice(0, RESULT_LIMIT);
}

type WordMatcher = (word: string) => number;

/** Names repeat their words, so each is compared with the typed one only once. */
function wordMatcher(typed: string): WordMatcher {
  const costs = new Map([[typed, 0]]);
  return (word) => {
    const cost = costs.get(word) ?? inexactCost(typed, word);
    costs.set(word, cost);
    return cost;
  };
}

function inexactCost(typed: string, word: string): number {
  if (word.startsWith(typed)) return COST.unfinishedWord;
  return COST.typo + (COST.mistypedShare * slipsBetween(typed, word)) / typed.length;
}

function totalCost(matchers: WordMatcher[], { food, words, head }: Candidate): number {
  const unmatched = new Set(words);
  let cost = sourceCost(food);
  for (const matcher of matchers) {
    const costs = words.map(matcher);
    const best = Math.min(...costs);
    const word = words[costs.indexOf(best)];
    if (best === Infinity || word === undefined) return Infinity;
    cost += best;
    unmatched.delete(word);
  }
  if (head.every((word) => unmatched.has(word))) cost += COST.wordAfterComma;
  for (const word of unmatched) cost += extraWordCost(food, head.includes(word));
  return cost;
}

function extraWordCost(food: FoodRecord, inHead: boolean): number {
  if (inHead) return COST.extraWordBeforeComma;
  // The starter list is in order of everyday use, which its descriptions must not upset.
  return food.source === 'starter' ? 0 : COST.extraWordAfterComma;
}

function sourceCost(food: FoodRecord): number {
  if (food.source === 'starter') return 0;
  return food.gtin === null ? COST.loadedGeneric : COST.packaged;
}
