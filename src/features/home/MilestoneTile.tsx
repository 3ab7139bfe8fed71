import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { countDaysAway } from '../../domain/calendarDate';
import type { MilestoneTarget } from '../../domain/countdownTargets';
import { useStartOfToday } from '../../hooks/useTime';
import { formatDaysAway, getTargetTitle } from '../../i18n/targetText';
import { cardStyles } from './cardStyles';
import { openCountdown } from './openCountdown';

export function MilestoneTile({ target }: { target: MilestoneTarget }) {
  const { t } = useTranslation();
  const daysAway = countDaysAway(target.date, useStartOfToday());
  const label = t('targets.kind.milestone');
  const title = getTargetTitle(target, t);
  const countdown = formatDaysAway(daysAway, t);
  return (
    <Card
      label={[label, title, countdown].join(', ')}
      isHighlighted={daysAway === 0}
      onPress={() => openCountdown(target)}
      style={cardStyles.smallTile}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" tone={daysAway === 0 ? 'highlight' : 'muted'}>
        {countdown}
      </Text>
    </Card>
  );
}
