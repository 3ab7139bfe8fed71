import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoupleAvatars } from '../../components/CoupleAvatars';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { findExportedProfile } from '../../runtime/backup/exporterIdentity';
import type { ExportData } from '../../runtime/backup/exportFormat';
import { spacing } from '../../theme/tokens';

/** Shows the couple's initials and the date of the export. */
export function ExportCard({ data }: { data: ExportData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { zone } = useStartOfToday();
  const exportDate = getLocalDate(DateTime.fromISO(data.exportedAt, { zone }));
  const exporterName = findExportedProfile(data, data.deviceId)?.name ?? '';
  const partnerName = findExportedProfile(data, data.partnerDeviceId)?.name ?? data.partnerNickname;
  return (
    <FeaturedCard style={styles.card}>
      <CoupleAvatars ownName={exporterName} partnerName={partnerName} size={56} />
      <Text variant="subheading" align="center">
        {t('backup.import.exportedOn', { date: formatDate(exportDate, 'full') })}
      </Text>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
});
