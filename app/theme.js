export const colors = {
  background: "#000000",
  surface: "#131314",
  surfaceRaised: "#1E1E20",
  surfacePressed: "#29292C",
  border: "#2A2A2D",
  text: "#F5F5F4",
  textMuted: "#A3A3A0",
  textPlaceholder: "#8A8A88",
  accent: "#FFB020",
  accentSurface: "#2A1F0A",
  accentBorder: "#5C4210",
  onAccent: "#1A1100",
  success: "#4AD295",
  successSurface: "#0E261C",
  successBorder: "#1D5039",
  danger: "#FF6B63",
  dangerSurface: "#2E1312",
  dangerBorder: "#662B28",
  major: "#FF9950",
  majorSurface: "#2D1A0C",
  minor: "#7CB8FF",
  minorSurface: "#102036",
  handle: "#48484C",
  white: "#FFFFFF",
  accentGlow: "rgba(255, 176, 32, 0.5)",
  cameraOverlay: "rgba(12, 12, 13, 0.84)",
  scrim: "rgba(0, 0, 0, 0.66)",
  transparent: "transparent",
};

/** Foreground, fill and outline of badges, banners and icon tiles. */
export const tones = {
  neutral: { color: colors.textMuted, surface: colors.surfaceRaised, border: colors.border },
  accent: { color: colors.accent, surface: colors.accentSurface, border: colors.accentBorder },
  success: { color: colors.success, surface: colors.successSurface, border: colors.successBorder },
  danger: { color: colors.danger, surface: colors.dangerSurface, border: colors.dangerBorder },
  major: { color: colors.major, surface: colors.majorSurface, border: colors.majorSurface },
  minor: { color: colors.minor, surface: colors.minorSurface, border: colors.minorSurface },
};

/** Colors of exported documents. */
export const documentColors = {
  paper: "#FFFFFF",
  text: "#141414",
  textMuted: "#5F5F5C",
  rule: "#D9D9D6",
  headerFill: "#F1F1EF",
  accent: "#A86400",
  accentSurface: "#FFF3DC",
  success: "#12784A",
  successSurface: "#E1F4EA",
  danger: "#C62820",
  dangerSurface: "#FCE6E4",
  major: "#B85300",
  minor: "#1865C2",
};

/** Colors of the photo editor's marks. */
export const annotationColors = {
  red: "#FF3B30",
  yellow: "#FFD60A",
  green: "#30D158",
  blue: "#0A84FF",
  white: "#FFFFFF",
  black: "#000000",
};

export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowLabel: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 16 };

export const radii = { badge: 8, tile: 11, control: 14, card: 18, viewfinder: 20, sheet: 28 };

export const sizes = { touchTarget: 44, button: 54 };

export const durations = { transitionMs: 200 };

/** The largest system text scale that layouts follow. */
export const MAX_FONT_SCALE = 1.5;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
