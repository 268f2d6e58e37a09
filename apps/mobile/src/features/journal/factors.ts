import type { IconName } from '@/components/icon';

export interface Factor {
  /** What entries store. A member's own factor is stored under its name. */
  key: string;
  label: string;
  icon: IconName;
  /** The question beside its count; a plain toggle has none. */
  countLabel?: string;
  own?: boolean;
}

export const BUILT_IN_FACTORS: readonly Factor[] = [
  { key: 'caffeine', label: 'Caffeine', icon: 'cafe-outline', countLabel: 'Cups' },
  { key: 'alcohol', label: 'Alcohol', icon: 'wine-outline', countLabel: 'Drinks' },
  { key: 'late_meal', label: 'Late meal', icon: 'restaurant-outline' },
  { key: 'screen_in_bed', label: 'Screen in bed', icon: 'phone-portrait-outline' },
  { key: 'stretching', label: 'Stretching', icon: 'body-outline' },
  { key: 'meditation', label: 'Meditation', icon: 'leaf-outline' },
  { key: 'travel', label: 'Travel', icon: 'airplane-outline' },
  { key: 'unwell', label: 'Feeling unwell', icon: 'thermometer-outline' },
];

export const ownFactor = ({ name, counted }: { name: string; counted: boolean }): Factor => ({
  key: name,
  label: name,
  icon: 'bookmark-outline',
  countLabel: counted ? 'Times' : undefined,
  own: true,
});

export function isNameTaken(name: string, factors: readonly Factor[]): boolean {
  const wanted = name.toLowerCase();
  return factors.some(({ key, label }) =>
    [key, label].some((text) => text.toLowerCase() === wanted),
  );
}
