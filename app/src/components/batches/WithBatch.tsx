import type { Batch } from '@fees/core/api/batches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { BlankSlate, LoadingBlocks, Page } from '../ui';

interface Props {
  batchId: string;
  children: (batch: Batch) => ReactElement;
}

/** Draws a batch's page once the batch is known, and until then says why it is not. */
export function WithBatch({ batchId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const batches = useBatches();
  const batch = batches.data?.find(({ id }) => id === batchId);
  if (batch) return children(batch);
  return (
    <Page title={t('batches.detail.title')} query={batches}>
      {() =>
        batches.isFetching ? (
          <LoadingBlocks />
        ) : (
          <BlankSlate
            icon="albums-outline"
            title={t('batches.detail.goneTitle')}
            message={t('batches.detail.goneMessage')}
          />
        )
      }
    </Page>
  );
}
