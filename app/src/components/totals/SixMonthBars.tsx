import type { Dashboard } from '@fees/core/api/totals';
import { formatMonth, shortMonthName, type Month } from '@fees/core/calendar';
import { formatCompactMoney, type Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useMembership, useMoney } from '../../hooks/useMembership';
import { colors, space } from '../../theme';
import { AppText, Card, Row, Touchable } from '../ui';

interface Props {
  bars: Dashboard['chart'];
  onOpen: (month: Month) => void;
}

const HEIGHT = 124;
const BILLED_WIDTH = 32;
const COLLECTED_WIDTH = 20;
const FILLS = { collected: colors.primary, billed: colors.onPrimaryMuted };

export function SixMonthBars({ bars, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { currency } = useMembership().institute;
  const top = Math.max(...bars.flatMap(({ billed, collected }) => [billed, collected]));
  if (top === 0) {
    return (
      <Card>
        <AppText tone="muted">{t('dashboard.chart.empty')}</AppText>
      </Card>
    );
  }
  const heightOf = (amount: Money): number => amount && Math.max(4, (amount / top) * HEIGHT);

  return (
    <Card>
      <Row gap={0} style={styles.plot}>
        {bars.map(({ month, billed, collected }, index) => {
          const height = Math.max(heightOf(billed), heightOf(collected), 2);
          const tone = index === bars.length - 1 ? 'text' : 'muted';
          return (
            <Touchable
              key={month}
              aria-label={t('dashboard.chart.bar', {
                month: formatMonth(month),
                collected: money(collected),
                billed: money(billed),
              })}
              onPress={() => onOpen(month)}
              style={styles.month}
            >
              <Svg width={BILLED_WIDTH} height={height}>
                <Rect
                  y={height - Math.max(2, heightOf(billed))}
                  width={BILLED_WIDTH}
                  height={HEIGHT * 2}
                  rx={8}
                  fill={FILLS.billed}
                />
                <Rect
                  x={(BILLED_WIDTH - COLLECTED_WIDTH) / 2}
                  y={height - heightOf(collected)}
                  width={COLLECTED_WIDTH}
                  height={HEIGHT * 2}
                  rx={5}
                  fill={FILLS.collected}
                />
              </Svg>
              {/* On top of the pale bar, it would read as what was billed. */}
              <AppText
                variant="caption"
                tone="primary"
                maxFontSizeMultiplier={1}
                style={styles.value}
              >
                {formatCompactMoney(collected, currency)}
              </AppText>
              <AppText variant="caption" tone={tone}>
                {shortMonthName(month)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <Row gap={space.gutter} style={styles.legend}>
        {(['collected', 'billed'] as const).map((series) => (
          <Row key={series} gap={6}>
            <View style={[styles.swatch, { backgroundColor: FILLS[series] }]} />
            <AppText variant="hint">{t(`dashboard.chart.${series}`)}</AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'stretch', marginHorizontal: -space.md },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  value: { letterSpacing: -0.5 },
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
