import { NOTE_ACTION, type ActivityEntry } from '@fees/core/api/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInstantFormat } from '../../hooks/useToday';
import type { Tone } from '../../theme';
import { AppText, Card, Column, IconTile, Row, type IconName } from '../ui';

/** By the first word of an entry's action. */
const LOOKS: Partial<Record<string, [IconName, Tone]>> = {
  note: ['chatbox-ellipses-outline', 'pink'],
  payment: ['cash-outline', 'success'],
  refund: ['return-down-back-outline', 'warning'],
  student: ['person-outline', 'violet'],
  attendance: ['checkmark-done-outline', 'info'],
  reminder: ['notifications-outline', 'warning'],
  team: ['people-outline', 'info'],
  institute: ['settings-outline', 'primary'],
  deletion: ['trash-outline', 'danger'],
};

interface Props {
  entry: ActivityEntry;
  /** Opens the student, in a list that covers several. */
  onPress?: () => void;
}

export function LogLine({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const { action, actorId, actorName, studentName, at } = entry;
  const [icon, tone] = LOOKS[action.split('.')[0] ?? ''] ?? ['create-outline', 'primary'];
  const actor =
    actorName ?? t(actorId ? 'account.activity.formerMember' : 'account.activity.automatic');
  const sentence =
    onPress && studentName && action === NOTE_ACTION
      ? t('account.activity.noteOn', { name: studentName, text: entry.detail })
      : entry.detail;
  const byline = `${actor} · ${formatInstant(at).replace(/ (?=[AP]M$)/, '\u00A0')}`;
  return (
    <Card onPress={onPress} label={onPress && `${sentence}, ${byline}`}>
      <Row style={styles.line}>
        <IconTile icon={icon} tone={tone} />
        <Column gap={2} grow>
          <AppText>{sentence}</AppText>
          <AppText variant="hint">{byline}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
