// Text is scaled here and not by the platform, so that phones and browsers lay it out alike.
import { createContext, useContext, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { useSystemTextScale } from '@/platform/text-size';

/** How far each kind of text follows the system's size. Bars that never scroll must leave room for what does. */
export const MOST_SCALE = { body: 2, title: 1.5, bar: 1.3 };

export const MostScaleContext = createContext(MOST_SCALE.body);

export function useTextScale(most = MOST_SCALE.body): number {
  return Math.min(useSystemTextScale(), useContext(MostScaleContext), most);
}

/** The average width of Inter's bold figures and separators, as a share of the font size. */
const FIGURE_WIDTH = 0.64;

/** In characters. An amount can't wrap, so it decides how much room its text needs. */
export function longestAmount(text: string): number {
  const amounts = text.split(' ').filter((word) => /\p{Nd}[\s.,’]\p{Nd}/u.test(word));
  return Math.max(0, ...amounts.map(({ length }) => length));
}

/** Lowers a scale until the longest amount in the text takes at most half the window. */
export function scaleForAmounts(scale: number, text: string, fontSize: number): number {
  if (scale <= 1) return scale;
  const widest = longestAmount(text) * FIGURE_WIDTH * fontSize;
  return Math.max(1, Math.min(scale, Dimensions.get('window').width / 2 / widest));
}

/** The font size at which a figure fits one line, and the `onLayout` for the view that gives the line its width. */
export function useFittedSize(figure: string, wanted: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(Infinity);
  // A hidden screen measures zero.
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => setWidth(nativeEvent.layout.width || width);
  return [Math.min(wanted, width / (figure.length * FIGURE_WIDTH)), measure];
}
