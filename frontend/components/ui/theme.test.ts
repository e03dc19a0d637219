import { Color } from 'three';
import { darkColors, lightColors, tones, type ColorName } from './theme';

/** The relative luminance of `color`, drawn over `ground` if it is translucent. */
function getLuminance(color: string, ground: string) {
  const [, red, green, blue, alpha] = color.match(/rgba\((\d+), (\d+), (\d+), ([\d.]+)\)/) ?? [];
  const opaque = alpha
    ? new Color(ground)
        .convertLinearToSRGB()
        .lerp(new Color(+red / 255, +green / 255, +blue / 255), +alpha)
        .convertSRGBToLinear()
    : new Color(color);
  return 0.2126 * opaque.r + 0.7152 * opaque.g + 0.0722 * opaque.b;
}

const textPairs: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  ...(['text', 'textSecondary', 'accent', 'danger'] as const).flatMap((foreground) =>
    (['background', 'surface'] as const).map((background) => ({ foreground, background })),
  ),
  { foreground: 'placeholder', background: 'surface' },
  { foreground: 'onAccent', background: 'accent' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_scheme, colors) => {
  it.each(textPairs)('gives $foreground on $background a contrast of 4.5:1', ({ foreground, background }) => {
    const luminances = [foreground, background].map(
      (name) => getLuminance(colors[name], colors.surface) + 0.05,
    );
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
