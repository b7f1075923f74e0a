import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';
import type { Scheme } from './styles';
import { fonts, palettes } from './tokens';

export function paperTheme(scheme: Scheme): MD3Theme {
  const colors = palettes[scheme];
  return {
    ...PaperDefaults,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...PaperDefaults.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.heading,
      onSurfaceVariant: colors.label,
      surfaceDisabled: colors.quiet,
      onSurfaceDisabled: colors.muted,
      outline: colors.inputBorder,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const bold = { ...regular, fontFamily: fonts.bold };
  return {
    dark: scheme === 'dark',
    fonts: { regular, medium: regular, bold, heavy: bold },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.current,
      background: colors.page,
      card: colors.card,
      text: colors.heading,
      border: colors.border,
    },
  };
}
