import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { countDaysTogether } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';

/** Shows the day count that results from `couple`. */
export function StartDateSummary({ couple }: { couple: CoupleData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const count = countDaysTogether(couple, useStartOfToday());
  const summary = t('onboarding.summary', { count, date: formatDate(couple.startDate, 'full') });
  useAnnouncement(summary);

  return (
    <Text variant="calloutStrong" tone="highlight" align="center" maxScale={1.3}>
      {summary}
    </Text>
  );
}
