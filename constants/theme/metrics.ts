export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { card: 22, answer: 16, control: 14, paper: 8, round: 999 };

export const size = {
  button: 52,
  touchTarget: 48,
  badge: 44,
  icon: 24,
  smallIcon: 18,
  tabBar: 66,
  tabBarMargin: 14,
  maxContentWidth: 620,
};

export const fontFamily = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

/** The limit for the phone's text size setting. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.4 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.1 },
  button: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 19 },
  pill: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;
