import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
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
  const { formatDate, formatNumber } = useFormatter();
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
      {daysAway === 0 ? (
        <Text variant="subheading" tone="accent">
          {t('targets.today')}
        </Text>
      ) : (
        <View>
          <Text variant="numeral" size={36} tone="accent" align="right">
            {formatNumber(daysAway)}
          </Text>
          <Text variant="caption" tone="muted" align="right">
            {t('targets.dayUnit', { count: daysAway })}
          </Text>
        </View>
      )}
    </Container>
  );
}
