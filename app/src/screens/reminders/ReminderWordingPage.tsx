import { CHANNELS, type Institute } from '@fees/core/api/institutes';
import { wordingEdit, type ReminderSettings } from '@fees/core/api/reminders';
import { smsSize } from '@fees/core/reminders/segments';
import {
  DEFAULT_WORDING,
  PLACEHOLDERS,
  fillWording,
  sampleVariables,
  writeText,
} from '@fees/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TestSendSheet } from '../../components/reminders/TestSendSheet';
import { TextBubble } from '../../components/reminders/TextBubble';
import {
  AppText,
  BlankSlate,
  Button,
  Card,
  Chip,
  FormPage,
  Notice,
  Page,
  SegmentedSwitch,
  showToast,
  TextField,
} from '../../components/ui';
import { useReminderSettings, useWordingChange } from '../../hooks/useReminders';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';
import { space } from '../../theme';

interface Props {
  saved: ReminderSettings['wordings'][number];
  institute: Institute;
}

function WordingForm({
  saved: { key, wording: savedWording, registered },
  institute,
}: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const { stage, language } = useParams('ReminderWording');
  const save = useWordingChange();
  const [channel, setChannel] = useState(institute.reminderChannel);
  const [testing, setTesting] = useState(false);
  const [cursor, setCursor] = useState<number>();
  const form = useSchemaForm({
    schema: wordingEdit,
    defaultValues: { key, wording: savedWording },
    async onSubmit(values) {
      await save({ key, wording: values.wording === DEFAULT_WORDING[key] ? null : values.wording });
      showToast(t('common.saved'));
      go.back();
    },
  });
  const wording = useWatch({ control: form.control, name: 'wording' }) ?? '';
  const setWording = (text: string): void =>
    form.setValue('wording', text, { shouldDirty: true, shouldValidate: true });

  function insert(placeholder: string): void {
    const at = cursor ?? wording.length;
    setWording(wording.slice(0, at) + placeholder + wording.slice(at));
    setCursor(at + placeholder.length);
  }

  const fixed = registered[channel];
  const sample = sampleVariables(key, { today, channel, institute });
  const preview = fixed ? fillWording(fixed, sample) : writeText(wording, sample);
  const { segments, length } = smsSize(preview);

  return (
    <FormPage
      form={form}
      title={t(`reminders.wording.stages.${stage}`)}
      subtitle={t(`reminders.languages.${language}`)}
      submitDisabled={Boolean(fixed)}
    >
      {fixed ? (
        <Notice icon="lock-closed-outline" message={t('reminders.wording.registered')} />
      ) : (
        <>
          <TextField
            multiline
            numberOfLines={7}
            form={form}
            name="wording"
            label={t('reminders.wording.text')}
            hint={t('reminders.wording.insert')}
            onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
          />
          <View style={styles.chips}>
            {PLACEHOLDERS.map((name) => (
              <Chip
                key={name}
                icon="add"
                label={t(`reminders.wording.placeholders.${name}`)}
                onPress={() => insert(`{${name}}`)}
              />
            ))}
          </View>
        </>
      )}
      <Card>
        <AppText variant="label">{t('reminders.wording.preview')}</AppText>
        <SegmentedSwitch
          label={t('reminders.student.channel')}
          value={channel}
          onChange={setChannel}
          options={CHANNELS.map((value) => ({ value, label: t(`reminders.channels.${value}`) }))}
        />
        <TextBubble large body={preview} />
        {channel === 'sms' ? (
          <AppText variant="hint">
            {t('reminders.wording.segments', { count: segments, length })}
          </AppText>
        ) : null}
        <Button
          small
          variant="soft"
          icon="paper-plane-outline"
          label={t('reminders.wording.test')}
          onPress={async () => setTesting(await form.trigger('wording'))}
        />
      </Card>
      {fixed || wording === DEFAULT_WORDING[key] ? null : (
        <Button
          variant="text"
          label={t('reminders.wording.reset')}
          onPress={() => setWording(DEFAULT_WORDING[key])}
        />
      )}
      {testing ? (
        <TestSendSheet test={{ key, wording, channel }} onClose={() => setTesting(false)} />
      ) : null}
    </FormPage>
  );
}

export function ReminderWordingPage(): ReactElement {
  const { t } = useTranslation();
  const { stage, language } = useParams('ReminderWording');
  const settings = useReminderSettings();
  const institute = useSettings();
  const saved = settings.data?.wordings.find(({ key }) => key === `${stage}.${language}`);
  if (saved && institute.data)
    return <WordingForm key={saved.key} saved={saved} institute={institute.data} />;
  return (
    <Page<unknown>
      title={t('reminders.settings.title')}
      query={settings.data ? institute : settings}
    >
      {() => (
        <BlankSlate
          icon="help-outline"
          title={t('common.errors.loadTitle')}
          message={t('reminders.wording.unknown')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
