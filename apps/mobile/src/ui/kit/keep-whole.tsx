import type { ReactNode } from 'react';

import { FIGURE } from './figures';

/** Stops a line from breaking between a number and its unit. */
export const keepFiguresWhole = (text: string): ReactNode =>
  text.replace(FIGURE, (figure) => figure.replace(' ', '\u00a0').replace('/', '/\u2060'));
