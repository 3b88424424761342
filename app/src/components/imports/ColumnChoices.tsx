import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@fees/core/api/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choices } from '../../services/imports';
import { AppText, OptionSheet, SettingsGroup, SettingsRow } from '../ui';

interface Props {
  columns: ImportPreview['columns'];
  corrections: string | undefined;
  onChoose: (change: Choices) => void;
}

export function ColumnChoices({ columns, corrections, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [place, setPlace] = useState(0);
  const current = columns[place]?.field ?? null;
  const labelOf = (field: ImportField | null): string =>
    t(field ? `imports.fields.${field}` : 'imports.notRead');
  const titleOf = (index: number): string =>
    columns[index]?.heading || t('imports.column', { number: index + 1 });

  function correct(field: ImportField | null): void {
    if (field === current) return;
    const correction = field ? `${field}:${place}` : `${current}:`;
    onChoose({ columns: corrections ? `${corrections},${correction}` : correction });
  }

  const used = columns.filter(({ field }) => field).length;
  return (
    <>
      <AppText variant="hint">{t('imports.columnsRead', { used, count: columns.length })}</AppText>
      <SettingsGroup title={t('imports.columns')}>
        {columns.map(({ example, field }, index) => (
          <SettingsRow
            key={index}
            title={titleOf(index)}
            hint={example}
            icon={field ? 'checkmark-outline' : 'remove-outline'}
            tone={field ? 'success' : 'neutral'}
            value={labelOf(field)}
            onPress={() => {
              setPlace(index);
              setOpen(true);
            }}
          />
        ))}
      </SettingsGroup>
      <OptionSheet
        visible={open}
        title={titleOf(place)}
        options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: labelOf(value) }))}
        selected={[current]}
        onPick={correct}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
