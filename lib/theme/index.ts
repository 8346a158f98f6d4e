import palettes from './palettes.json';

export const PALETTES = palettes;
export type ThemeName = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.dark;
export type Palette = Record<ColorToken, string>;

/** A colour that has a `-soft` fill. */
export type Tone = 'blue' | 'green' | 'red' | 'amber' | 'pink' | 'violet' | 'cyan';
