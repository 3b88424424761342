import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/ui';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  return <Page title={t('common.appName')} />;
}
