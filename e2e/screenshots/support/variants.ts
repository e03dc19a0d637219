export interface Variant {
  colorScheme: 'light' | 'dark';
  language: 'en' | 'es';
  viewport: { width: number; height: number };
  textScalePercent: number;
}

export const DEFAULT_VARIANT: Variant = {
  colorScheme: 'light',
  language: 'en',
  viewport: { width: 390, height: 844 },
  textScalePercent: 100,
};
const SMALL_SPANISH: Variant = { ...DEFAULT_VARIANT, language: 'es', viewport: { width: 360, height: 640 } };

const VARIANTS = new Map<string, Variant>([
  ['light', DEFAULT_VARIANT],
  ['dark', { ...DEFAULT_VARIANT, colorScheme: 'dark' }],
  ['small-es', SMALL_SPANISH],
  ['large-text', { ...SMALL_SPANISH, textScalePercent: 130 }],
]);

/** The variants named in `SCREENSHOT_VARIANTS`, which is separated by commas. */
export function getSelectedVariants(): [name: string, variant: Variant][] {
  return (process.env.SCREENSHOT_VARIANTS ?? 'light,dark,small-es').split(',').map((name) => {
    const variant = VARIANTS.get(name);
    if (!variant)
      throw new Error(`SCREENSHOT_VARIANTS accepts ${[...VARIANTS.keys()].join(', ')}; received ${name}`);
    return [name, variant];
  });
}
