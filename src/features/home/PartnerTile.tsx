import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getDayPeriod, type DayPeriod } from '../../domain/dayPeriod';
import { getRemoteTime } from '../../domain/timeZones';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { useNow } from '../../hooks/useTime';
import { selectPartnerName, selectPartnerProfile } from '../../store/selectors';
import { iconSize } from '../../theme/tokens';
import { cardStyles } from './cardStyles';

const DAY_PERIOD_ICONS: Record<DayPeriod, LucideIcon> = {
  morning: Sunrise,
  day: Sun,
  evening: Sunset,
  night: MoonStar,
};

interface PartnerSummary {
  label: string;
  title: string;
  icon: LucideIcon;
  href: Href;
}

function usePartnerSummary(): PartnerSummary {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow();
  const status = useAppStore((store) => store.pairing.getState().status);
  const profile = useAppStore(selectPartnerProfile);
  const name = useAppStore(selectPartnerName);

  if (status !== 'paired') {
    const title = status === 'waiting' ? t('home.invite.waiting') : t('home.invite.action');
    return { label: t('home.invite.heading'), title, icon: UserRoundPlus, href: '/invite' };
  }
  const partnerTime = profile && getRemoteTime(now, profile.data.timeZone);
  if (!partnerTime) {
    return {
      label: t('home.nudge.heading'),
      title: t('home.nudge.action'),
      icon: Heart,
      href: '/partner',
    };
  }
  return {
    label: name ? t('home.partnerTime.named', { name }) : t('home.partnerTime.unnamed'),
    title: formatTime(partnerTime.dateTime),
    icon: DAY_PERIOD_ICONS[getDayPeriod(partnerTime.dateTime.hour)],
    href: '/partner',
  };
}

/** An invitation until paired; then the partner's time if it differs, or a link to nudge them. */
export function PartnerTile() {
  const { colors } = useTheme();
  const { label, title, icon: Icon, href } = usePartnerSummary();
  return (
    <Card
      label={[label, title].join(', ')}
      onPress={() => router.navigate(href)}
      style={cardStyles.smallTile}
    >
      <Text variant="label" tone="muted" numberOfLines={2}>
        {label}
      </Text>
      <View style={cardStyles.splitRow}>
        <Text variant="subheading" style={cardStyles.shrinkingText}>
          {title}
        </Text>
        <Icon size={iconSize.md} color={colors.accent} />
      </View>
    </Card>
  );
}
