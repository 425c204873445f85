import { join } from 'node:path';
import nativewind from 'nativewind/preset';
import { colors, fonts, radii, textSizes } from './src/theme/tokens.ts';

const inPixels = (sizes: object): object =>
  Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [
      name,
      Array.isArray(size) ? size.map((part) => `${part}px`) : `${size}px`,
    ]),
  );

export default {
  content: [join(__dirname, 'src/**/*.tsx')],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight of Inter is its own family, so `font-bold` picks a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's base styles give placeholders this grey.
    colors: { ...colors, gray: { 400: colors.muted } },
    fontFamily: fonts,
    fontSize: inPixels(textSizes),
    borderRadius: inPixels(radii),
    extend: { maxWidth: { column: '720px' } },
  },
};
