const lightColors = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  input: '#EFF3F7',
  primaryContainer: '#EAF2FF',
  outline: '#DEE4EA',
  text: '#1F2A37',
  textSecondary: '#536378',
  primary: '#0B62DE',
  onPrimary: '#FFFFFF',
  primaryCircle: '#0B62DE1F',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  header: '#0A3A8F',
  headerCircle: '#0D4FB8',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C7DBFF',
  wordmark: '#0A3A8F',
  brand: '#F97316',
  onBrand: '#1F2A37',
  controlOutline: '#74849A',
  chartBar: '#5B93E8',
  liveIndicator: '#4ADE80',
  inverse: '#1F2A37',
  onInverse: '#FFFFFF',
  scrim: '#0F172A80',
  viewfinder: '#0B1018',
  labelPaper: '#FFFFFF',
  labelInk: '#111827',
};

const darkColors: typeof lightColors = {
  page: '#111827',
  card: '#182331',
  input: '#223247',
  primaryContainer: '#193153',
  outline: '#334A63',
  text: '#EAF2FF',
  textSecondary: '#A6B4C8',
  primary: '#91CAFF',
  onPrimary: '#0A2547',
  primaryCircle: '#91CAFF1F',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  header: '#12306B',
  headerCircle: '#17479C',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C7DBFF',
  wordmark: '#EAF2FF',
  brand: '#F97316',
  onBrand: '#1F2A37',
  controlOutline: '#7F92AB',
  chartBar: '#4A7FC4',
  liveIndicator: '#4ADE80',
  inverse: '#EAF2FF',
  onInverse: '#1F2A37',
  scrim: '#000000A6',
  viewfinder: '#0B1018',
  labelPaper: '#FFFFFF',
  labelInk: '#111827',
};

const lightTones = {
  slate: { text: '#475569', pill: '#E5EAF1', tile: '#F1F5F9', outline: '#D5DDE7', bar: '#74849A' },
  blue: { text: '#1D4ED8', pill: '#DBEAFE', tile: '#EFF6FF', outline: '#BFDBFE', bar: '#2F7BEA' },
  violet: { text: '#6D28D9', pill: '#EDE9FE', tile: '#F5F3FF', outline: '#DDD6FE', bar: '#8B5CF6' },
  cyan: { text: '#0C6A84', pill: '#CFF5FC', tile: '#ECFBFE', outline: '#A9E4F0', bar: '#0891B2' },
  green: { text: '#147537', pill: '#DCFCE7', tile: '#F0FDF4', outline: '#B4EBC8', bar: '#16A34A' },
  amber: { text: '#9A4A08', pill: '#FEF3C7', tile: '#FFFBEB', outline: '#F8DF8E', bar: '#EBA50C' },
  red: { text: '#B91C1C', pill: '#FEE2E2', tile: '#FEF2F2', outline: '#FECACA', bar: '#DC2626' },
};

const darkTones: typeof lightTones = {
  slate: { text: '#CBD5E1', pill: '#2E3C50', tile: '#202D3E', outline: '#3B4C63', bar: '#94A3B8' },
  blue: { text: '#9CC8FF', pill: '#1B3765', tile: '#172B48', outline: '#2B4C7E', bar: '#60A5FA' },
  violet: { text: '#CBBDFF', pill: '#362B66', tile: '#262548', outline: '#473C80', bar: '#A78BFA' },
  cyan: { text: '#7DE0F2', pill: '#12404F', tile: '#14303E', outline: '#1F5668', bar: '#22D3EE' },
  green: { text: '#86EFAC', pill: '#16422F', tile: '#16302B', outline: '#245A41', bar: '#4ADE80' },
  amber: { text: '#FCD34D', pill: '#463714', tile: '#2E2B20', outline: '#5F4D1E', bar: '#FBBF24' },
  red: { text: '#FCA5A5', pill: '#4F2229', tile: '#33222C', outline: '#6B323A', bar: '#F87171' },
};

export type ColorRole = keyof typeof lightColors;
/** The colour family of a status. A tone always comes with a label. */
export type Tone = keyof typeof lightTones;

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: typeof lightTones;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };
