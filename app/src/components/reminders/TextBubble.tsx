import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../theme';
import { AppText } from '../ui';

/** A message as its payer will read it. */
export function TextBubble({ body, large }: { body: string; large?: boolean }): ReactElement {
  return (
    <View style={styles.bubble}>
      <AppText selectable variant={large ? 'body' : 'hint'} tone="text">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: space.md,
    borderRadius: radius.field,
    borderTopLeftRadius: space.xs,
    backgroundColor: tones.neutral.soft,
  },
});
