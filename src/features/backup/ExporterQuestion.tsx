import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { findExportedProfile, type Exporter } from '../../runtime/backup/exporterIdentity';
import type { ExportData } from '../../runtime/backup/exportFormat';

interface ExporterQuestionProps {
  data: ExportData;
  exporter: Exporter;
  onChange: (exporter: Exporter) => void;
}

export function ExporterQuestion({ data, exporter, onChange }: ExporterQuestionProps) {
  const { t } = useTranslation();
  const name = findExportedProfile(data, data.deviceId)?.name;
  const options = [
    { value: 'self', label: t('backup.import.exporterSelf') },
    { value: 'partner', label: t('backup.import.exporterPartner') },
  ] as const;
  const question = t('backup.import.exporterQuestion');
  return (
    <Section
      title={question}
      footnote={name ? t('backup.import.exporterHint', { name }) : undefined}
    >
      <SegmentedControl label={question} options={options} value={exporter} onChange={onChange} />
    </Section>
  );
}
