import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

import {
  DARK_COLORS as DARK,
  LIGHT_COLORS as LIGHT,
  RADII,
  SPACING,
  type Colors,
} from '../../../src/styles/tokens';
import { COMPONENT_DEFAULTS } from './componentDefaults';

/** The values of a Mantine `color` prop, each with the token of its tint. */
const TINT_TOKENS = {
  accent: 'accentTint',
  success: 'accentTint',
  closure: 'closureTint',
  warning: 'warningTint',
  info: 'infoTint',
  textMuted: 'surfaceMuted',
} as const;

export type ThemeColor = keyof typeof TINT_TOKENS;

const THEME_COLORS = Object.keys(TINT_TOKENS) as ThemeColor[];

function convertToRem(sizes: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(sizes).map(([name, px]) => [name, `${px / 16}rem`]),
  );
}

function buildColorVariables(name: ThemeColor, colors: Colors) {
  const color = colors[name];
  const tint = colors[TINT_TOKENS[name]];
  const prefix = `--mantine-color-${name}`;
  return {
    [`${prefix}-text`]: color,
    [`${prefix}-filled`]: color,
    [`${prefix}-filled-hover`]: `color-mix(in srgb, ${color} 85%, ${colors.text})`,
    [`${prefix}-light`]: tint,
    [`${prefix}-light-hover`]: `color-mix(in srgb, ${tint} 96%, ${color})`,
    [`${prefix}-light-color`]: color,
    [`${prefix}-outline`]: color,
    [`${prefix}-outline-hover`]: tint,
  };
}

/** Each token becomes `--color-<name>`, such as `--color-surfaceMuted`. */
function buildSchemeVariables(colors: Colors): Record<string, string> {
  return Object.assign(
    {
      '--mantine-color-anchor': colors.accent,
      '--mantine-color-error': colors.closure,
      '--mantine-primary-color-contrast': colors.onAccent,
    },
    ...Object.entries(colors).map(([name, color]) => ({
      [`--color-${name}`]: color,
    })),
    ...THEME_COLORS.map(name => buildColorVariables(name, colors)),
  );
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildSchemeVariables(LIGHT),
  dark: buildSchemeVariables(DARK),
});

const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled'
    ? { ...colors, color: 'var(--color-onAccent)' }
    : colors;
};

export const THEME = createTheme({
  primaryColor: 'accent',
  black: LIGHT.text,
  colors: {
    ...Object.fromEntries(
      THEME_COLORS.map(name => [name, colorsTuple(LIGHT[name])]),
    ),
    // Mantine takes its neutral colors from these two scales.
    gray: [
      LIGHT.background,
      LIGHT.surfaceMuted,
      LIGHT.surfaceMuted,
      LIGHT.border,
      LIGHT.border,
      LIGHT.textMuted,
      LIGHT.textMuted,
      LIGHT.textMuted,
      LIGHT.text,
      LIGHT.text,
    ],
    dark: [
      DARK.text,
      DARK.textMuted,
      DARK.textMuted,
      DARK.textMuted,
      DARK.border,
      DARK.surfaceMuted,
      DARK.surface,
      DARK.surface,
      DARK.background,
      DARK.background,
    ],
  },
  variantColorResolver: resolveVariantColors,
  fontFamily:
    "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui, sans-serif",
  // iOS zooms into a field whose text is smaller than 16 px.
  fontSizes: convertToRem({ xs: 13, sm: 14, md: 16, lg: 19, xl: 22 }),
  headings: {
    fontFamily: 'Comfortaa, system-ui, sans-serif',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.25' },
      h2: { fontSize: '1.1875rem' },
      h3: { fontSize: '1rem' },
    },
  },
  spacing: convertToRem({
    xs: SPACING.sm,
    sm: SPACING.md,
    md: SPACING.lg,
    lg: SPACING.xl,
    xl: SPACING.xxl,
  }),
  radius: convertToRem({ md: RADII.field, lg: RADII.card, xl: RADII.round }),
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: COMPONENT_DEFAULTS,
});
