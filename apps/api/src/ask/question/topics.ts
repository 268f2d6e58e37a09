import type { MetricName } from '../built-in/metrics';
import { anyOf } from './plain-words';

/** Longer names come first, so that "sleep debt" is not also taken for "sleep". */
const metricWords: [MetricName, RegExp][] = [
  ['hrv', anyOf('hrv|(?:heart ?rate )?variability')],
  ['daytimeHr', anyOf('(?:daytime|day time|waking) (?:heart ?rate|hr|pulse)')],
  ['rhr', anyOf('rhr|(?:resting )?(?:heart ?rate|hr|pulse)')],
  ['debt', anyOf('(?:sleep )?(?:debt|deficit)|behind on sleep')],
  ['deep', anyOf('deep(?: sleep)?')],
  ['rem', anyOf('rem(?: sleep)?')],
  ['efficiency', anyOf('(?:sleep )?efficien\\w+')],
  ['consistency', anyOf('(?:sleep |bedtime )?consisten\\w+')],
  ['recovery', anyOf('recover\\w*|readiness|rested')],
  ['sleep', anyOf('sleep|slept|sleeping|asleep')],
  [
    'workoutMinutes',
    anyOf(
      'workouts|sessions|(?<!^i )(?:trained|exercised|worked out)|(?:did|have) i (?:been )?(?:train|exercis|work\\w* ?out)\\w*',
    ),
  ],
  ['strain', anyOf('strain|(?:training )?load|effort|target')],
  ['steps', anyOf('steps?|walked')],
  ['stress', anyOf('stress\\w*')],
  ['reserve', anyOf('(?:energy )?reserve|energy|battery')],
  ['resp', anyOf('breathing|respirat\\w+')],
  ['spo2', anyOf('oxygen|spo2|o2')],
];

export function metricsIn(words: string): MetricName[] {
  let rest = words;
  return metricWords.flatMap(([name, pattern]) => {
    const before = rest;
    rest = rest.replace(new RegExp(pattern, 'g'), '');
    return rest === before ? [] : name;
  });
}

const activity =
  'train|work ?out|exercise|run|ride|cycle|swim|lift|gym|race|push|intervals|hiit|rest|session|cardio|go (?:hard|easy)|take it easy|(?:day|today) off';

export const intents = {
  plan: anyOf(
    `(?:(?:should|shall|can|could) i|i should|(?:ok|okay|safe|enough) (?:to|for)|ready|good day|do i need)(?: \\w+){0,5} (?:${activity})`,
    'how hard(?! did| was| have)|rest day|am i ready|hard or easy|easy or hard|(?:train|rest|workout) or|^(?:train|rest|workout) today|what (?:should|shall|can) i do(?: today)?$',
  ),
  target: anyOf('targets?'),
  meaning: anyOf(
    '^(?:what is|whats|what are|define) (?!.*\\b(?:my|todays?|yesterdays?|now)\\b)\\w+(?: \\w+){0,2}$',
    'means?|calculated?|scored|worked out$|computed|measured|how does(?: \\w+){1,3} work',
  ),
  advice: anyOf(
    'how (?:can|do|could|should|to)(?: \\w+){0,3} (?:improve|raise|increase|boost|lower|reduce|fix|better|faster|more)',
    'tips?|advice|(?:go|get) to (?:bed|sleep)|cant sleep|sleep do i need|(?:what|do) to improve',
  ),
  comparison: anyOf('compare\\w*|than|vs|versus|against|since|from'),
  feeling: anyOf(
    'tired|sleepy|exhausted|fatigued?|drained|sluggish|flat|sore|run down|over ?train\\w*|my score',
  ),
  training: anyOf('train|training|work ?out|exercise'),
  night: anyOf('nights?|bed'),
  overview: anyOf(
    'how am i|hows? (?:is |was |did )?(?:my (?:day|week|month|body)|today|yesterday|this|last|it)|how did i do|summar\\w+|overview|scores|numbers|am i doing|compare\\w*|trends?|this week',
  ),
  habits: anyOf(
    'alcohol|drink\\w*|beers?|wine|caffeine|coffee|habits?|journal|meals?|eat\\w*|ate|food|diet|calories|protein',
  ),
  /** Things that sound like a metric but are not sent. */
  unsent: anyOf(
    'vo2\\w*|weight|pace|distance|miles|km|naps?|temperature|light sleep|(?:max|maximum|peak) (?:heart ?rate|hr)',
    'what time|when did i (?:wake|go|fall)|(?:heart ?rate|hr|pulse) (?:during|while|on my|in my)',
    'other people|most people|others|my age|(?:wife|husband|partner|friend|son|daughter)s?',
  ),
};
