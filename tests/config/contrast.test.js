import { PALETTES } from '../../src/constants/palettes';

const INKS_BY_GROUND = {
  card: ['onSurface', 'onSurfaceVariant', 'primary', 'good', 'warning', 'error'],
  background: ['onSurface', 'primary'],
  groundEnd: ['onSurface', 'primary'],
  quiet: ['onSurface', 'onSurfaceVariant'],
  primary: ['onPrimary'],
  error: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'primary', 'onSurface', 'onSurfaceVariant'],
  goodContainer: ['good'],
  warningContainer: ['warning', 'primary'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(PALETTES))('text reaches 4.5:1 in the %s theme', (_, palette) => {
  const faint = Object.entries(INKS_BY_GROUND).flatMap(([ground, inks]) =>
    inks
      .filter((ink) => contrast(palette[ink], palette[ground]) < 4.5)
      .map((ink) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
