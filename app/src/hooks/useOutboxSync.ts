import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { OUTBOX_RETRY_MS } from '../config/network';
import { i18n } from '../i18n';
import { outboxRead } from '../redux/outbox';
import { store } from '../redux/store';
import { replayOutbox } from '../services/outbox';
import { showFailure, showToast } from '../services/toast';

/** Replays at the start, on reconnecting, on coming back to the app, and now and then. */
export function useOutboxSync(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
    const replay = (): void =>
      void replayOutbox(userId).then((count) => {
        if (count > 0) showToast(i18n.t('outbox.synced', { count }));
      }, showFailure);
    replay();
    const timer = setInterval(
      () => store.getState().outbox.length > 0 && replay(),
      OUTBOX_RETRY_MS,
    );
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isOn) => isOn && replay()),
    );
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
      store.dispatch(outboxRead([]));
    };
  }, [userId]);
}
