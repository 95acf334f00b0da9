export const LIGHT_COLORS = {
  background: "#f5f3ef",
  surface: "#ffffff",
  surfaceVariant: "#eceae5",
  outline: "#e4e1da",
  /** The border of fields and secondary buttons, which must also show on a card. */
  controlOutline: "#e4e1da",
  onSurface: "#1a1b1e",
  onSurfaceVariant: "#5c5f66",
  primary: "#1d56e8",
  onPrimary: "#ffffff",
  primaryContainer: "#e8eefe",
  success: "#17693a",
  successContainer: "#e3f4e9",
  warning: "#8a5200",
  warningContainer: "#fdf0d2",
  error: "#b3261e",
  onError: "#ffffff",
  errorContainer: "#fde9e7",
  tertiary: "#6636b8",
  tertiaryContainer: "#f0e9fc",
  /** A chart series between `primary` and `tertiary`. Its contrast is too low for text. */
  chartSecondary: "#5aaee8",
  /** Dark in both themes. Its text has the dark theme's colors. */
  snackbar: "#222327",
  backdrop: "rgba(20, 18, 14, 0.48)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: "#161719",
  surface: "#222327",
  surfaceVariant: "#303136",
  outline: "#34353b",
  controlOutline: "#50525a",
  onSurface: "#eceae7",
  onSurfaceVariant: "#a9abb2",
  primary: "#8aaaff",
  onPrimary: "#0d1b45",
  primaryContainer: "#222d4d",
  success: "#6fdb9a",
  successContainer: "#173323",
  warning: "#f5c25b",
  warningContainer: "#3a2c10",
  error: "#ff9b92",
  onError: "#42201d",
  errorContainer: "#42201d",
  tertiary: "#c3a6fa",
  tertiaryContainer: "#30244a",
  chartSecondary: "#3f8fbb",
  snackbar: "#3a3c43",
  backdrop: "rgba(0, 0, 0, 0.64)",
};

/** The foreground and container colors of badges, banners and avatars. */
export const TONES = {
  primary: { foreground: "primary", container: "primaryContainer" },
  success: { foreground: "success", container: "successContainer" },
  warning: { foreground: "warning", container: "warningContainer" },
  error: { foreground: "error", container: "errorContainer" },
  tertiary: { foreground: "tertiary", container: "tertiaryContainer" },
  neutral: { foreground: "onSurfaceVariant", container: "surfaceVariant" },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
