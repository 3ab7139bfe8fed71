import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ImportLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('backup.import.title')} navigation="back" />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
