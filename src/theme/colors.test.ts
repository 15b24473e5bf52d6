import { brandColors, darkColors, lightColors } from './colors';

const MINIMUM_CONTRAST = 4.5;

/** The RGB channels of a `#rrggbb` color, or of an `rgba()` color blended over `backdrop`. */
function parseChannels(color: string, backdrop = '#000000'): number[] {
  if (color.startsWith('#')) return [...Buffer.from(color.slice(1), 'hex')];
  const channels = color.slice('rgba('.length, -1).split(',').map(Number);
  const alpha = channels[3] ?? 1;
  return parseChannels(backdrop).map(
    (channel, index) => (channels[index] ?? 0) * alpha + channel * (1 - alpha),
  );
}

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(text: string, fill: string, backdrop?: string): number {
  const luminances = [parseChannels(text), parseChannels(fill, backdrop)].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(['background', 'surface', 'mutedSurface', 'track'] as const)(
    'secondary text is legible on %s',
    (fill) => {
      const contrast = computeContrast(colors.secondaryText, colors[fill]);

      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    },
  );

  test.each(Object.entries(colors.tones))('%s text is legible on its fill', (_, tone) => {
    const contrast = computeContrast(tone.text, tone.fill, colors.surface);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test.each(Object.entries(colors.tones))('a toast is legible on solid %s', (_, tone) => {
    const contrast = computeContrast(colors.onAccent, tone.text);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test('a primary button is legible', () => {
    const contrast = computeContrast(colors.onAccent, colors.accent);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});

test('a translucent button on the shift card is legible', () => {
  const { onPrimary, translucentFill, primary } = brandColors;

  const contrast = computeContrast(onPrimary, translucentFill, primary);

  expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
