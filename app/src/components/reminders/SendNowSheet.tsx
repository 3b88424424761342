import type { DueFilter } from '@fees/core/api/dueList';
import type { SendNowResult } from '@fees/core/api/reminders';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendNow, useSendNowPreview } from '../../hooks/useReminders';
import { useGo } from '../../navigation/useGo';
import { AppText, Button, Column, IconTile, Notice, QueryView, Row, Sheet, showToast } from '../ui';

const MOST_NAMED = 8;

interface Props {
  selection: { dueIds: string[] } | { filter: DueFilter };
  onClose: () => void;
  onSent?: () => void;
}

function LeftOut({ skipped }: Pick<SendNowResult, 'skipped'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="overline">
        {t('reminders.sendNow.skipped', { count: skipped.length })}
      </AppText>
      {Object.values(groupBy(skipped, 'reason')).map((group) => {
        const reason = group[0]?.reason ?? 'settled';
        const names = group
          .slice(0, MOST_NAMED)
          .map((one) => one.studentName)
          .join(', ');
        const count = group.length - MOST_NAMED;
        return (
          <Notice
            key={reason}
            tone="neutral"
            title={t(`reminders.sendNow.reasons.${reason}`)}
            message={count > 0 ? t('reminders.sendNow.others', { names, count }) : names}
          />
        );
      })}
    </>
  );
}

/** Mount it while it is open. */
export function SendNowSheet({ selection, onClose, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const preview = useSendNowPreview(selection);
  const sendNow = useSendNow();
  const count = preview.data?.texts;

  async function send(): Promise<void> {
    const { texts, byTap } = await sendNow(selection);
    onClose();
    onSent?.();
    if (texts > byTap || texts === 0)
      showToast(t('reminders.sendNow.sent', { count: texts - byTap }));
    if (byTap > 0) go.to('ReadyToSend');
  }

  return (
    <Sheet
      visible
      title={t('reminders.sendNow.title')}
      onClose={onClose}
      footer={
        count ? (
          <Button
            icon="paper-plane-outline"
            label={t('reminders.sendNow.confirm', { count })}
            onPress={send}
          />
        ) : null
      }
    >
      <QueryView query={preview} shape="card">
        {({ texts, byTap, skipped }) => (
          <>
            <Row>
              <IconTile icon="chatbubbles-outline" size={44} />
              <Column gap={2} grow>
                <AppText variant="strong">{t('reminders.sendNow.count', { count: texts })}</AppText>
                {texts > 0 ? (
                  <AppText variant="hint">{t('reminders.sendNow.countHint')}</AppText>
                ) : null}
              </Column>
            </Row>
            {byTap > 0 ? <Notice message={t('reminders.sendNow.byTap', { count: byTap })} /> : null}
            {skipped.length > 0 ? <LeftOut skipped={skipped} /> : null}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
