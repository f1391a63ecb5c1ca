import { describe, expect, test } from 'vitest';

import { PALETTE } from './palette';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const ON_SURFACES = ['main', 'muted', 'brand', 'link', 'error'].flatMap((text) =>
  ['screen', 'card', 'brand-tint', 'link-tint'].map((ground) => [text, ground, 4.5]),
);

// It covers the text over the header's gradient, which the browser's own contrast check cannot judge.
describe.each(['light', 'dark'])('in the %s theme', (theme) => {
  test.each([
    ...ON_SURFACES,
    ['on-brand', 'brand', 4.5],
    ['on-bar', 'bar-deep', 4.5],
    ['on-bar', 'bar-active', 4.5],
    ['on-bar-muted', 'bar', 4.5],
    ['edge', 'card', 3],
  ])('%s on %s has a contrast of %d', (front, back, least) => {
    const [darker, lighter] = [front, back].map((name) => luminance(PALETTE[theme][name])).sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(least);
  });
});
