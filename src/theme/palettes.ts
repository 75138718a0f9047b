export const THEME_NAMES = [
  'signature',
  'light',
  'dark',
  'highVisibility',
] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorToken =
  | 'background'
  | 'card'
  | 'control'
  | 'key'
  | 'modifierKey'
  | 'text'
  | 'mutedText'
  | 'accent'
  | 'onAccent'
  | 'success'
  | 'danger'
  | 'warning'
  | 'border';

export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ThemeName, Palette> = {
  signature: {
    background: '#11142B',
    card: '#1C2142',
    control: '#2A3060',
    key: '#323969',
    modifierKey: '#21264D',
    text: '#F5F6FF',
    mutedText: '#B0B6DC',
    accent: '#5FE3C4',
    onAccent: '#06231D',
    success: '#6EE7A0',
    danger: '#FF9AA2',
    warning: '#FFCB6B',
    border: '#343B6E',
  },
  light: {
    background: '#EEF0F5',
    card: '#FFFFFF',
    control: '#E0E4EE',
    key: '#FFFFFF',
    modifierKey: '#D5DAE6',
    text: '#14172B',
    mutedText: '#555B75',
    accent: '#0A6B5B',
    onAccent: '#FFFFFF',
    success: '#136C3A',
    danger: '#B3261E',
    warning: '#7F5200',
    border: '#D5DAE6',
  },
  dark: {
    background: '#121214',
    card: '#1F1F23',
    control: '#2F2F35',
    key: '#36363C',
    modifierKey: '#242429',
    text: '#F5F5F7',
    mutedText: '#ABABB5',
    accent: '#8AB8FF',
    onAccent: '#06152E',
    success: '#6EE7A0',
    danger: '#FF9AA2',
    warning: '#FFCB6B',
    border: '#36363C',
  },
  highVisibility: {
    background: '#000000',
    card: '#000000',
    control: '#1A1A1A',
    key: '#000000',
    modifierKey: '#1A1A1A',
    text: '#FFFFFF',
    mutedText: '#FFFFFF',
    accent: '#FFE600',
    onAccent: '#000000',
    success: '#7CFF9B',
    danger: '#FFA8A8',
    warning: '#FFE600',
    border: '#FFFFFF',
  },
};
