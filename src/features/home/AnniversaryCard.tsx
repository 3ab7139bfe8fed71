import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DaysAwayCount } from '../../components/DaysAwayCount';
import { FeaturedCard } from '../../components/FeaturedCard';
import { countDaysAway } from '../../domain/calendarDate';
import type { AnniversaryTarget } from '../../domain/countdownTargets';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { formatDaysAway, getTargetTitle } from '../../i18n/targetText';
import { CardHeading } from './CardHeading';
import { cardStyles } from './cardStyles';

interface AnniversaryCardProps {
  target: AnniversaryTarget;
  isFeatured: boolean;
  onPress?: () => void;
}

export function AnniversaryCard({ target, isFeatured, onPress }: AnniversaryCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const daysAway = countDaysAway(target.date, useStartOfToday());
  const label = t('home.nextAnniversary');
  const title = getTargetTitle(target, t);
  const details = [formatDate(target.date, 'dayMonth')];
  // Without a material, the title is the year count.
  if (target.material) details.unshift(t('targets.yearCount', { count: target.yearCount }));
  const Container = isFeatured ? FeaturedCard : Card;
  return (
    <Container
      label={[label, title, ...details, formatDaysAway(daysAway, t)].join(', ')}
      onPress={onPress}
      style={cardStyles.wideCard}
    >
      <CardHeading label={label} title={title} details={details} />
      <DaysAwayCount daysAway={daysAway} size={36} />
    </Container>
  );
}
