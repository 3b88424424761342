import { addMonths, formatMonth, type Month } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { IconButton } from './Icon';
import { Row } from './Layout';

interface Props {
  month: Month;
  onChange: (month: Month) => void;
  max?: Month;
  /** For the indigo header. */
  onDark?: boolean;
}

export function MonthSwitcher({ month, onChange, max, onDark }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = onDark ? 'glass' : 'primary';
  return (
    <Row spread>
      <IconButton
        icon="chevron-back"
        tone={tone}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="strong" tone={onDark ? 'onSolid' : 'text'} aria-live="polite">
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        tone={tone}
        label={t('common.nextMonth')}
        disabled={max !== undefined && month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
