import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { FeaturedCard } from '../../components/FeaturedCard';
import type { CountdownTarget } from '../../domain/countdownTargets';
import { getTargetTitle } from '../../i18n/targetText';
import { CardHeading } from './CardHeading';
import { cardStyles } from './cardStyles';
import { IconBadge } from './IconBadge';
import { openCountdown } from './openCountdown';

export function CelebrationCard({ target }: { target: CountdownTarget }) {
  const { t } = useTranslation();
  const label = t('targets.today');
  const greeting = t(`home.celebration.${target.kind}`);
  const details = [getTargetTitle(target, t)];
  if (target.kind === 'anniversary' && target.material) {
    details.push(t('targets.yearCount', { count: target.yearCount }));
  }
  return (
    <FeaturedCard
      label={`${greeting} ${details.join(', ')}`}
      onPress={() => openCountdown(target)}
      style={cardStyles.wideCard}
    >
      <CardHeading label={label} title={greeting} details={details} />
      <IconBadge icon={PartyPopper} />
    </FeaturedCard>
  );
}
