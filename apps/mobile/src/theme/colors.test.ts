import { describe, expect, it } from 'vitest';
import { palettes, wash, zoneRoles } from './colors';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

function layered(tint, ground) {
  const [r, g, b, alpha] = channels(tint);
  return [r, g, b].map((c, i) => c * alpha + channels(ground)[i] * (1 - alpha));
}

const greys = ['text', 'textSecondary', 'textTertiary'];
const bands = ['recoveryHigh', 'recoveryModerate', 'recoveryLow'];
const scores = ['strain', 'sleep', 'reserve', 'stress'];
const hues = ['accent', 'danger', 'endurance', 'strength', 'mobility', ...bands, ...scores];
const stages = ['stageAwake', 'stageRem', 'stageLight', 'stageDeep'];

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  const between = (a, b) => contrast(channels(colors[a]), channels(colors[b]));

  it.each([...greys, ...hues])('keeps %s readable on every ground', (role) => {
    for (const ground of ['canvas', 'card', 'control']) {
      expect(between(role, ground), ground).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(hues)('keeps %s readable on its own wash, and as a fill', (role) => {
    for (const ground of ['canvas', 'card']) {
      const tinted = layered(wash(colors[role]), colors[ground]);
      expect(contrast(channels(colors[role]), tinted), ground).toBeGreaterThanOrEqual(4.5);
    }
    expect(between('onAccent', role)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([...stages, ...zoneRoles])('sets %s off from a card', (role) => {
    expect(between(role, 'card')).toBeGreaterThanOrEqual(3);
  });
});
