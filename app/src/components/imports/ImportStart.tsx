import { IMPORT_TEMPLATE } from '@fees/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { share } from '../../platform/share';
import { AppText, BlankSlate, Button, Card, Page } from '../ui';

interface Props {
  onPick: () => Promise<void>;
  onPaste: () => void;
}

/** The byte-order mark makes Excel save Hindi names in it as UTF-8. */
const TEMPLATE = {
  name: 'students.csv',
  mimeType: 'text/csv',
  content: `\uFEFF${IMPORT_TEMPLATE}`,
};

export function ImportStart({ onPick, onPaste }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('imports.title')}>
      <BlankSlate
        icon="document-attach-outline"
        title={t('imports.startTitle')}
        message={t('imports.startMessage')}
        action={{ label: t('imports.chooseFile'), icon: 'folder-open-outline', onPress: onPick }}
        secondAction={{ label: t('imports.paste'), icon: 'clipboard-outline', onPress: onPaste }}
      />
      <Card>
        <AppText variant="strong">{t('imports.needsTitle')}</AppText>
        <AppText variant="hint">{t('imports.needs')}</AppText>
        <Button
          variant="soft"
          icon="download-outline"
          label={t('imports.template')}
          onPress={() => share.file(TEMPLATE)}
        />
      </Card>
    </Page>
  );
}
