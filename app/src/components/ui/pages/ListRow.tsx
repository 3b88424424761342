import { useLayoutState } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';

interface Props {
  item: unknown;
  index: number;
  children: ReactNode;
}

/**
 * A new answer replaces every row at once, which would hold up typing. So the old row stays while
 * React prepares the new one in short slices. A row that is scrolled into view cannot wait.
 */
export function ListRow(latest: Props): ReactNode {
  const earlier = useDeferredValue(latest);
  const isWaiting = earlier.index === latest.index && earlier.item !== latest.item;

  // The list measured the old row, and the new one may be taller.
  const [, measureAgain] = useLayoutState(0);
  const hasWaited = useRef(false);
  useLayoutEffect(() => {
    if (hasWaited.current && !isWaiting) measureAgain(0);
    hasWaited.current = isWaiting;
  }, [isWaiting, measureAgain]);

  return (isWaiting ? earlier : latest).children;
}
