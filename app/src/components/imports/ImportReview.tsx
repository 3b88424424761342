import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport, useImportPreview } from '../../hooks/useImport';
import { useGo } from '../../navigation/useGo';
import { ApiError } from '../../services/ApiError';
import type { Choices, ImportSource } from '../../services/imports';
import { BlankSlate, Button, Page, QueryView, SegmentedSwitch, type ButtonAction } from '../ui';
import { ColumnChoices } from './ColumnChoices';
import { ImportNotices } from './ImportNotices';
import { ImportOverview } from './ImportOverview';
import { ImportRows } from './ImportRows';

const VIEWS = ['summary', 'columns', 'rows'] as const;

interface Props {
  source: ImportSource;
  /** Picks the file again, or reopens the pasted rows. */
  redo: ButtonAction;
}

export function ImportReview({ source, redo }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const [choices, setChoices] = useState<Choices>({});
  const save = useImport(source, choices);
  const query = useImportPreview(source, choices, save.isIdle || save.isError);
  const choose = (change: Choices): void => setChoices({ ...choices, ...change });
  const header = { title: t('imports.title'), subtitle: source.name };

  if (save.data) {
    return (
      <Page {...header}>
        <BlankSlate
          icon="checkmark-circle-outline"
          tone="success"
          title={t('imports.done', { count: save.data.students })}
          message={t('imports.doneMessage')}
          action={{ label: t('imports.seeTotals'), onPress: () => go.to('Home') }}
          secondAction={{ label: t('imports.seeStudents'), onPress: () => go.to('Students') }}
        />
      </Page>
    );
  }
  if (query.error instanceof ApiError && !query.error.isTemporary) {
    return (
      <Page {...header}>
        <BlankSlate
          icon="alert-circle-outline"
          tone="danger"
          title={t('imports.unreadable')}
          message={query.error.message}
          action={redo}
        />
      </Page>
    );
  }

  const footer = query.data && (
    <Button
      label={t('imports.confirm', { count: query.data.summary.students })}
      // The figures on screen must be those of the choices that are sent.
      disabled={!query.data.canImport || query.isPlaceholderData}
      onPress={() => save.mutateAsync()}
    />
  );
  return (
    <Page {...header} actions={[{ ...redo, icon: 'swap-horizontal-outline' }]} footer={footer}>
      <QueryView query={query} shape="figures">
        {(preview) => (
          <>
            <SegmentedSwitch
              label={t('imports.views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`imports.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {view === 'summary' ? (
              <>
                <ImportNotices preview={preview} redo={redo} />
                <ImportOverview preview={preview} choices={choices} onChoose={choose} />
              </>
            ) : null}
            {view === 'columns' ? (
              <ColumnChoices
                columns={preview.columns}
                corrections={choices.columns}
                onChoose={choose}
              />
            ) : null}
            {view === 'rows' ? <ImportRows rows={preview.rows} /> : null}
          </>
        )}
      </QueryView>
    </Page>
  );
}
