import { useRef, useState } from 'react';
import { showFailure } from '../services/toast';

/** While the promise of `action` is open, further taps do nothing. A failure becomes a toast. */
export function useAction(action: (() => unknown) | undefined): {
  run: () => void;
  running: boolean;
} {
  const [running, setRunning] = useState(false);
  const locked = useRef(false);

  function run(): void {
    if (locked.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    locked.current = true;
    setRunning(true);
    void result.catch(showFailure).then(() => {
      locked.current = false;
      setRunning(false);
    });
  }

  return { run, running };
}
