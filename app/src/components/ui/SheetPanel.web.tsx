import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { RISE_FROM, RISE_MS, type SheetPanelProps } from './sheetMotion';

/** No pulling on the web, where the gesture libraries would add a third to the first download. */
export function SheetPanel({ grip, style, children }: SheetPanelProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(RISE_FROM));
  useEffect(() => {
    const rise = Animated.timing(offset, { toValue: 0, duration: RISE_MS, useNativeDriver: false });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {grip}
      {children}
    </Animated.View>
  );
}
