const dark = {
  canvas: '#000000',
  card: '#101014',
  /** Inputs, icon tiles, secondary buttons and the empty part of a bar. */
  control: '#1E1E24',
  /** The chosen part of a control. */
  selected: '#34343D',
  divider: '#26262E',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#F5F5F7',
  textSecondary: '#ABABB6',
  textTertiary: '#90909B',
  accent: '#D2F34B',
  /** Text on a fill of the accent or of any hue below. */
  onAccent: '#0B0B0D',
  /** Errors and destructive actions: rose, because red is a recovery band. */
  danger: '#FF8FB3',
  recoveryHigh: '#3DDC97',
  recoveryModerate: '#FFC04D',
  recoveryLow: '#FF6B61',
  /** The bands as large fills, which can be brighter than their text on a light ground. */
  ringHigh: '#3DDC97',
  ringModerate: '#FFC04D',
  ringLow: '#FF6B61',
  strain: '#5CBBFF',
  sleep: '#A89BFF',
  reserve: '#D2F34B',
  stress: '#E79BF0',
  endurance: '#5CBBFF',
  strength: '#E79BF0',
  mobility: '#D2F34B',
  stageAwake: '#ECE9FF',
  stageRem: '#C0B6FF',
  stageLight: '#9182F7',
  stageDeep: '#6451DB',
  zone1: '#3A6790',
  zone2: '#3B88C9',
  zone3: '#5CB0F5',
  zone4: '#9AD2FF',
  zone5: '#DCF0FF',
};

export type Colors = typeof dark;
export type ColorRole = keyof Colors;

const light: Colors = {
  canvas: '#F4F4F6',
  card: '#FFFFFF',
  control: '#E9E9EE',
  selected: '#FFFFFF',
  divider: '#DEDEE4',
  scrim: 'rgba(17, 17, 20, 0.45)',
  text: '#111114',
  textSecondary: '#4D4D57',
  textTertiary: '#62626D',
  accent: '#4C6606',
  onAccent: '#FFFFFF',
  danger: '#AD1457',
  recoveryHigh: '#086E46',
  recoveryModerate: '#855400',
  recoveryLow: '#B6251C',
  ringHigh: '#12A66B',
  ringModerate: '#EE9F0B',
  ringLow: '#E5483D',
  strain: '#0A5FAD',
  sleep: '#5742CC',
  reserve: '#4C6606',
  stress: '#8F2F9E',
  endurance: '#0A5FAD',
  strength: '#8F2F9E',
  mobility: '#4C6606',
  stageAwake: '#9488DE',
  stageRem: '#7663E3',
  stageLight: '#523CC7',
  stageDeep: '#2A1B7D',
  zone1: '#5C98CF',
  zone2: '#2F7CC4',
  zone3: '#0A5FAD',
  zone4: '#08447D',
  zone5: '#062A4D',
};

export const palettes = { dark, light };

/** Zones 1 to 5, in order. */
export const zoneRoles = ['zone1', 'zone2', 'zone3', 'zone4', 'zone5'] as const;

/** A see-through tint of a `#RRGGBB` colour, for the ground of a badge or a shaded span. */
export function wash(color: string, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
