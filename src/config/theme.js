import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export const GUTTER = 16;
export const GAP = 12;
export const CORNER = 12;
export const TOUCH_TARGET = 44;

const DEEP_GREEN = '#2C6E49';
const LIGHT_GREEN = '#4C956C';
const CREAM = '#F2E8CF';
const RED = '#D62828';

// Each weight is its own family, which is the one form that both platforms share.
const REGULAR = { fontFamily: 'Inter-Regular', fontWeight: 'normal' };
const STRONG = { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' };

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        ...(/^(body|default)/.test(variant) ? REGULAR : STRONG),
        letterSpacing: 0,
      },
    ]),
  ),
});

const inBothThemes = {
  hero: DEEP_GREEN,
  onHero: '#FFFFFF',
  onHeroMuted: CREAM,
  chargeDot: RED,
  onChargeDot: '#FFFFFF',
  pressed: 'rgba(76, 149, 108, 0.2)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

function themeFrom(base, colors) {
  const { surface, dialog } = colors;
  return {
    ...base,
    fonts,
    roundness: CORNER / 3,
    colors: {
      ...base.colors,
      ...inBothThemes,
      ...colors,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      elevation: {
        ...base.colors.elevation,
        level1: surface,
        level2: surface,
        level3: dialog,
      },
    },
  };
}

export const lightTheme = themeFrom(MD3LightTheme, {
  primary: DEEP_GREEN,
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEDE2',
  onPrimaryContainer: '#17452C',
  secondary: LIGHT_GREEN,
  notice: CREAM,
  onNotice: '#443813',
  error: RED,
  errorContainer: '#FBE3E1',
  onErrorContainer: '#7A1212',
  background: '#F8F8F4',
  surface: '#FFFFFF',
  dialog: '#FFFFFF',
  surfaceVariant: '#ECEFE9',
  onSurface: '#18201B',
  onSurfaceVariant: '#535E56',
  outline: '#76817A',
  outlineVariant: '#DDE2DA',
  series: [DEEP_GREEN, '#1F6FB2', '#B36B00', '#8548A8', '#55626B'],
});

export const darkTheme = themeFrom(MD3DarkTheme, {
  primary: '#86CFA4',
  onPrimary: '#0B301C',
  primaryContainer: '#24452F',
  onPrimaryContainer: '#CDEBD8',
  secondary: LIGHT_GREEN,
  notice: '#38321F',
  onNotice: CREAM,
  error: '#FF8A80',
  errorContainer: '#4F1B19',
  onErrorContainer: '#FFDAD6',
  background: '#0F1511',
  surface: '#1A221D',
  dialog: '#334037',
  surfaceVariant: '#27312A',
  onSurface: '#E7ECE7',
  onSurfaceVariant: '#AAB6AD',
  outline: '#85918A',
  outlineVariant: '#313C35',
  series: ['#86CFA4', '#72B7F2', '#F2B75B', '#CFA0EE', '#C3CCD2'],
});

export const navigationThemeOf = ({ dark, colors }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
  fonts: { regular: REGULAR, medium: STRONG, bold: STRONG, heavy: STRONG },
});
