import type { ReactNode } from 'react';

import { FIGURE } from './figures';

const NO_WRAP = { whiteSpace: 'nowrap' } as const;

/** A browser can do it without changing the characters, which its own search and copy rely on. */
export const keepFiguresWhole = (text: string): ReactNode =>
  text.split(FIGURE).map((part, i) =>
    i % 2 === 0 ? (
      part
    ) : (
      <span key={i} style={NO_WRAP}>
        {part}
      </span>
    ),
  );
