import { useEffect, useState } from 'react';

const STEPS = 8;
const STEP_MS = 60;
const PIXELS_PER_STEP = 75;
const ROWS_AFTER_NO_MATCH = [3, 6, 9];

/**
 * A list that was empty draws what is on screen first, and the rows beyond it a few at a time.
 * After a search that found nothing, the screen too fills in steps, since the owner is typing.
 */
export function useGradualRows<Item>(
  items: Item[],
  isLoaded: boolean,
): { rows: Item[]; drawDistance: number } {
  const hasRows = items.length > 0;
  const [step, setStep] = useState(0);
  const [foundNothing, setFoundNothing] = useState(false);
  if (!hasRows && step > 0) setStep(0);
  if (!hasRows && foundNothing !== isLoaded) setFoundNothing(isLoaded);

  useEffect(() => {
    if (!hasRows || step === STEPS) return;
    const timer = setTimeout(() => setStep(step + 1), STEP_MS);
    return () => clearTimeout(timer);
  }, [hasRows, step]);

  const most = (foundNothing && ROWS_AFTER_NO_MATCH[step]) || Infinity;
  return {
    rows: most < items.length ? items.slice(0, most) : items,
    drawDistance: step * PIXELS_PER_STEP,
  };
}
