import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { findExportedProfile, type Exporter } from '../../runtime/backup/exporterIdentity';
import type { ExportData } from '../../runtime/backup/exportFormat';
import { spacing } from '../../theme/tokens';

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
  return (
    <View style={styles.question}>
      <SectionLabel title={t('backup.import.exporterQuestion')} />
      <SegmentedControl
        label={t('backup.import.exporterQuestion')}
        options={options}
        value={exporter}
        onChange={onChange}
      />
      {name ? (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('backup.import.exporterHint', { name })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
