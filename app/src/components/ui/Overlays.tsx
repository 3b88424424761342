import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { useOutlet } from './overlayState';
import { SheetFrame } from './SheetFrame';
import { ToastBanner } from './ToastBanner';

/** Draws the toast and the open question. Each sheet has one, as iOS shows a modal only from the topmost. */
export function Overlays(): ReactElement | null {
  const { t } = useTranslation();
  const { isTopmost, asked } = useOutlet();
  if (!isTopmost) return null;
  return (
    <>
      <ToastBanner />
      {asked ? (
        <SheetFrame
          visible
          title={asked.title}
          onClose={() => asked.answer(false)}
          footer={
            <>
              <Button
                label={asked.confirmLabel}
                tone={asked.danger ? 'danger' : 'primary'}
                onPress={() => asked.answer(true)}
              />
              <Button
                label={asked.cancelLabel ?? t('common.cancel')}
                variant="soft"
                tone="neutral"
                onPress={() => asked.answer(false)}
              />
            </>
          }
        >
          {asked.message ? <AppText tone="neutral">{asked.message}</AppText> : null}
        </SheetFrame>
      ) : null}
    </>
  );
}
