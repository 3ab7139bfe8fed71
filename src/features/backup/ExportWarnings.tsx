import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ExportWarning } from '../../runtime/backup/writeExport';

export function ExportWarnings({ warnings }: { warnings: readonly ExportWarning[] }) {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Notice
      key={warning}
      icon={CircleAlert}
      tone="warning"
      message={t(`backup.export.${warning}`)}
    />
  ));
}
