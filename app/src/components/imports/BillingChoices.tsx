import { MAX_BACK_BILLED_MONTHS } from '@fees/core/api/fees';
import type { ImportPreview } from '@fees/core/api/imports';
import { addMonths, formatMonth, monthOf } from '@fees/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useToday } from '../../hooks/useToday';
import type { Choices } from '../../services/imports';
import { ChoiceSetting } from '../settings/ChoiceSetting';
import { MonthSheet, SettingsGroup, SettingsRow } from '../ui';

const DUE_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

export interface ChoiceProps {
  preview: ImportPreview;
  choices: Choices;
  onChoose: (change: Choices) => void;
}

export function BillingChoices({ preview, choices, onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const [choosingMonth, setChoosingMonth] = useState(false);
  const plans = useFeePlans().data?.filter(({ retired }) => !retired) ?? [];
  const { sheets, sheet, billFrom, dueDay, newPlans, rows } = preview;
  const lacksFees = rows.some(({ student, outcome }) => student.fee === null && outcome === 'new');
  return (
    <>
      <SettingsGroup title={t('imports.choices')}>
        {sheets.length > 1 ? (
          <ChoiceSetting
            title={t('imports.sheet')}
            icon="albums-outline"
            tone="info"
            options={sheets.map((name) => ({ value: name, label: name }))}
            value={sheet}
            onChange={async (name) => onChoose({ sheet: name, columns: undefined })}
          />
        ) : null}
        <SettingsRow
          title={t('imports.billFrom')}
          hint={formatMonth(billFrom)}
          icon="calendar-outline"
          onPress={() => setChoosingMonth(true)}
        />
        {newPlans.length > 0 ? (
          <ChoiceSetting
            title={t('imports.dueDay')}
            icon="alarm-outline"
            tone="violet"
            options={DUE_DAYS.map((day) => ({
              value: day,
              label: t('imports.dayOfMonth', { day }),
            }))}
            value={dueDay}
            onChange={async (day) => onChoose({ dueDay: day })}
          />
        ) : null}
        {(lacksFees && plans.length > 0) || choices.feePlanId ? (
          <ChoiceSetting
            title={t('imports.fallbackPlan')}
            icon="pricetag-outline"
            tone="pink"
            options={[
              { value: '', label: t('imports.noPlan') },
              ...plans.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={choices.feePlanId ?? ''}
            onChange={async (id) => onChoose({ feePlanId: id || undefined })}
          />
        ) : null}
      </SettingsGroup>
      <MonthSheet
        visible={choosingMonth}
        title={t('imports.billFrom')}
        value={billFrom}
        min={addMonths(thisMonth, -MAX_BACK_BILLED_MONTHS)}
        max={addMonths(thisMonth, 12)}
        onChange={(month) => onChoose({ billFrom: month })}
        onClose={() => setChoosingMonth(false)}
      />
    </>
  );
}
