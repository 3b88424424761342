import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Card } from './Card';
import { Column } from './Layout';

export type LoadingShape = 'rows' | 'figures' | 'card';

export function LoadingBlocks({
  shape = 'rows',
  count = 4,
}: {
  shape?: LoadingShape;
  count?: number;
}): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, { opacity }]}
    >
      {Array.from({ length: shape === 'card' ? 2 : count }, (_, index) => (
        <Card key={index} style={styles[shape]}>
          <View style={[styles.block, styles.tile]} />
          <Column gap={space.sm} grow style={styles.lines}>
            <View style={[styles.block, styles.long]} />
            <View style={[styles.block, styles.short]} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  rows: { width: '100%', flexDirection: 'row', padding: 14 },
  figures: { flexBasis: '40%', flexGrow: 1, height: 136 },
  card: { width: '100%', height: 152 },
  lines: { justifyContent: 'center' },
  block: { borderRadius: radius.field, backgroundColor: colors.border },
  tile: { width: 44, height: 44 },
  long: { width: '70%', height: 14 },
  short: { width: '40%', height: 10 },
});
