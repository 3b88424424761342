import { useEffect, useId, useSyncExternalStore } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface OverlayState {
  /** The places that can draw a question or toast, topmost last. */
  outlets: string[];
  asked: (Question & { answer: (yes: boolean) => void }) | null;
}

let state: OverlayState = { outlets: [], asked: null };
const listeners = new Set<() => void>();

function update(change: Partial<OverlayState>): void {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks in a sheet, and answers false if that is dismissed. */
export function confirm(question: Question): Promise<boolean> {
  state.asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      update({ asked: null });
      resolve(yes);
    };
    update({ asked: { ...question, answer } });
  });
}

export function useOutlet(): { isTopmost: boolean; asked: OverlayState['asked'] } {
  const id = useId();
  const { outlets, asked } = useSyncExternalStore(subscribe, () => state);
  useEffect(() => {
    update({ outlets: [...state.outlets, id] });
    return () => update({ outlets: state.outlets.filter((outlet) => outlet !== id) });
  }, [id]);
  return { isTopmost: outlets.at(-1) === id, asked };
}
