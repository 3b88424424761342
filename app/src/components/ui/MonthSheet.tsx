import { addMonths, formatMonth, monthOf, shortMonthName, type Month } from '@fees/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './Icon';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  value: Month | null | undefined;
  min?: Month;
  max?: Month;
  onChange: (month: Month) => void;
}

function YearGrid({ value, min, max, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const [year, setYear] = useState(Number((value || thisMonth).slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('common.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row wrap gap={space.sm}>
        {months.map((month) => (
          <Button
            key={month}
            label={shortMonthName(month)}
            spokenLabel={formatMonth(month)}
            variant={month === value ? 'solid' : 'outline'}
            disabled={month < (min ?? month) || month > (max ?? month)}
            style={styles.month}
            onPress={() => {
              onChange(month);
              onClose();
            }}
          />
        ))}
      </Row>
    </>
  );
}

export function MonthSheet(props: Props): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <YearGrid {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 } });
