import { useLayoutState } from '@shopify/flash-list';
import {
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';

interface Props {
  item: unknown;
  index: number;
  /** How many rows away from the screen a row is. */
  distanceOf: (index: number) => number;
  children: ReactNode;
}

const WAVE_ROWS = 7;
const WAVE_MS = 250;

/**
 * A new answer replaces every row at once, which would hold up typing. So the old row stays while
 * React prepares the new one in short slices: those on screen first, and the others in waves.
 * A row that scrolling gives another place in the list does not wait.
 */
export function ListRow(latest: Props): ReactNode {
  const [drawn, setDrawn] = useState(latest);
  const isWaiting = drawn.index === latest.index && drawn.item !== latest.item;
  if (!isWaiting && drawn !== latest) setDrawn(latest);

  useEffect(() => {
    if (!isWaiting) return;
    const draw = (): void => startTransition(() => setDrawn(latest));
    const wave = Math.min(2, Math.ceil(latest.distanceOf(latest.index) / WAVE_ROWS));
    if (wave === 0) return draw();
    const timer = setTimeout(draw, wave * WAVE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, latest]);

  // The list measured the old row, and the new one may be taller.
  const [, measureAgain] = useLayoutState(0);
  const hasWaited = useRef(false);
  useLayoutEffect(() => {
    if (hasWaited.current && !isWaiting) measureAgain(0);
    hasWaited.current = isWaiting;
  }, [isWaiting, measureAgain]);

  return drawn.children;
}
