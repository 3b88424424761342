import { isBlocked, type ImportPreview } from '@fees/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useSettingsChange } from '../../hooks/useSettings';
import { useGo } from '../../navigation/useGo';
import { Notice, type ButtonAction } from '../ui';
import { ImportRows } from './ImportRows';

const FIRST_BLOCKED_ROWS = 3;

function LimitNotice({
  limit,
  needed,
  fittingTier,
}: NonNullable<ImportPreview['overLimit']>): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const change = useSettingsChange();
  const canChoose = useSettings().data?.canChooseTier ?? true;
  const tier = t(`account.settings.tiers.${fittingTier}`);
  return (
    <Notice
      tone="warning"
      title={t('imports.overLimitTitle', { limit })}
      message={t('imports.overLimit', { needed, tier })}
      action={
        canChoose
          ? {
              label: t('imports.switchTier', { tier }),
              onPress: () => change({ planTier: fittingTier }),
            }
          : { label: t('account.settings.askOperator'), onPress: () => go.to('Help') }
      }
    />
  );
}

interface Props {
  preview: ImportPreview;
  redo: ButtonAction;
}

/** Whatever stands in the way of importing. */
export function ImportNotices({ preview, redo }: Props): ReactElement {
  const { t } = useTranslation();
  const { problems, rows, summary, overLimit, sheets } = preview;
  const blocked = rows.filter(isBlocked);
  return (
    <>
      {problems.map(({ message }) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      {overLimit ? <LimitNotice {...overLimit} /> : null}
      {blocked.length > 0 ? (
        <>
          <Notice
            tone="danger"
            title={t('imports.blocked', { count: blocked.length })}
            message={t('imports.blockedMessage')}
            action={redo}
          />
          <ImportRows rows={blocked} atFirst={FIRST_BLOCKED_ROWS} />
        </>
      ) : null}
      {rows.length > 0 && summary.skipped === rows.length ? (
        <Notice message={t('imports.nobodyNew')} />
      ) : null}
      {sheets.length > 1 ? (
        <Notice message={t('imports.sheetsHint', { count: sheets.length })} />
      ) : null}
    </>
  );
}
