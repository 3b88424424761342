import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface Props {
  label: string;
  value: string;
  hint?: string;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
}

export function KeyValue({ label, value, hint, tone, strong }: Props): ReactElement {
  return (
    <Row style={styles.line}>
      <Column gap={0} grow>
        <AppText variant={strong ? 'strong' : 'body'} tone={strong ? 'text' : 'muted'}>
          {label}
        </AppText>
        {hint ? <AppText variant="hint">{hint}</AppText> : null}
      </Column>
      <AppText
        variant={strong ? 'heading' : 'strong'}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  value: { maxWidth: '62%' },
});
