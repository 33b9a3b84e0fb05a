import { createRandom } from './random';

export const WHITE = '#fffaf2';
export const CHARCOAL = '#38363b';
export const BRASS = '#cfa052';
export const SUNLIGHT = '#fff1cc';
export const SHADOW = '#3b2635';
export const LEAF_COLORS = ['#3f7352', '#55895c', '#2f5f48', '#6c9c64'];

export interface Palette {
  wall: string;
  accentWall: string;
  /** The largest piece of furniture. */
  primary: string;
  secondary: string;
  tertiary: string;
  floor: string;
  wood: string;
  skyTop: string;
  skyBottom: string;
}

const schemes = [
  { accentWall: '#aebfa5', primary: '#c8714d', secondary: '#ecc98f', tertiary: '#47695a' },
  { accentWall: '#f1e2cc', primary: '#3f6f66', secondary: '#e3a84c', tertiary: '#c96a4a' },
  { accentWall: '#e5b9a0', primary: '#5c7f6b', secondary: '#f3dcc0', tertiary: '#a8543d' },
  { accentWall: '#4e7079', primary: '#e0a845', secondary: '#f0dcc4', tertiary: '#c8714d' },
  { accentWall: '#c5d5dc', primary: '#3d5a80', secondary: '#ee9b74', tertiary: '#e8c57a' },
  { accentWall: '#f4e9da', primary: '#b9604a', secondary: '#8fa98f', tertiary: '#33506a' },
  { accentWall: '#5f7f68', primary: '#e4b29c', secondary: '#f1dfb9', tertiary: '#b66444' },
  { accentWall: '#efd8a0', primary: '#6688a3', secondary: '#f1e4d2', tertiary: '#cf7452' },
  { accentWall: '#d6cadb', primary: '#6b5b84', secondary: '#efc48c', tertiary: '#d98c7a' },
  { accentWall: '#cb8667', primary: '#e9d9bf', secondary: '#4c6f62', tertiary: '#dfa94e' },
  { accentWall: '#e9e6dc', primary: '#8ba58a', secondary: '#d98f6b', tertiary: '#3f5566' },
] as const;

const skies = [
  { skyTop: '#9ccbea', skyBottom: '#eef6f1' },
  { skyTop: '#a9cfe4', skyBottom: '#fdebcd' },
  { skyTop: '#b9c3e2', skyBottom: '#ffd9b3' },
];

/** Consecutive homes take consecutive schemes, so that neighboring cards never look alike. */
export function createPalette(homeIndex: number): Palette {
  const { pickItem } = createRandom(`palette/${homeIndex}`);
  return {
    ...(schemes[homeIndex % schemes.length] ?? schemes[0]),
    ...pickItem(skies),
    wall: pickItem(['#f3eadc', '#f1ebe3', '#f5e8d6']),
    floor: pickItem(['#d9b184', '#c7976a', '#e2c5a0', '#ad7d58']),
    wood: pickItem(['#b98552', '#94623f', '#cfa172']),
  };
}

/** Interpolates between two `#rrggbb` colors. A `ratio` of 0 gives `from`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export const lightenColor = (color: string, ratio: number) => mixColors(color, '#fffbf0', ratio);
export const darkenColor = (color: string, ratio: number) => mixColors(color, SHADOW, ratio);
