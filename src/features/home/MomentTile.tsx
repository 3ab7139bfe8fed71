import { router, type Href } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { Text } from '../../components/Text';
import { selectFeaturedMoment } from '../../domain/featuredMoment';
import { useRecords } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { cardStyles } from './cardStyles';
import { IconBadge } from './IconBadge';

interface MomentSummary {
  label: string;
  title: string;
  detail: string;
  emoji: string | null;
  href: Href;
}

function useMomentSummary(): MomentSummary {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const moments = useRecords('moment');
  const startOfToday = useStartOfToday();
  const featured = useMemo(
    () => selectFeaturedMoment(moments, startOfToday),
    [moments, startOfToday],
  );
  if (featured === null) {
    return {
      label: t('common.tabs.story'),
      title: t('home.moment.emptyTitle'),
      detail: t('home.moment.emptyMessage'),
      emoji: null,
      href: '/story',
    };
  }
  const { moment, yearsAgo } = featured;
  return {
    label: yearsAgo === null ? t('home.moment.latest') : t('home.moment.onThisDay'),
    title: moment.data.title,
    detail:
      yearsAgo === null
        ? formatDate(moment.data.date, 'full')
        : t('home.moment.yearsAgo', { count: yearsAgo }),
    emoji: moment.data.emoji,
    href: { pathname: '/story', params: { momentId: moment.id } },
  };
}

/** A moment from Our Story, or an invitation to add the first one. */
export function MomentTile({ isWide = false }: { isWide?: boolean }) {
  const { label, title, detail, emoji, href } = useMomentSummary();
  const labelText = (
    <Text variant="label" tone="muted">
      {label}
    </Text>
  );
  return (
    <Card
      label={[label, title, detail].join(', ')}
      onPress={() => router.navigate(href)}
      style={isWide ? cardStyles.wideCard : cardStyles.largeTile}
    >
      {!isWide && labelText}
      {emoji === null ? <IconBadge icon={BookHeart} /> : <Emoji emoji={emoji} size={40} />}
      <View style={cardStyles.shrinkingText}>
        {isWide && labelText}
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}
