import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '../../../components/Entrance';
import { playHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { SpringPressable } from '../../../components/SpringPressable';
import { Text } from '../../../components/Text';
import { getActivityPath, type ActivityKind, type ActivitySummary } from '../../../domain/activity';
import { usePartnerName } from '../../../hooks/usePartner';
import { useTheme } from '../../../hooks/useTheme';
import { describeActivity } from '../../../i18n/activityText';
import { iconSize, radius, spacing } from '../../../theme/tokens';

const VISIBLE_DURATION_MS = 6000;

const ICON_BY_KIND: Partial<Record<ActivityKind, LucideIcon>> = {
  note: MessageCircleHeart,
  heartRain: CloudRain,
  flower: Flower2,
  photo: Camera,
  voice: Mic,
  noteKept: Bookmark,
  photoKept: Bookmark,
  voiceKept: Bookmark,
};

interface ActivityBannerProps {
  summary: ActivitySummary;
  onDismiss: () => void;
}

export function ActivityBanner({ summary, onDismiss }: ActivityBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { title, body } = describeActivity(summary, usePartnerName(), t);
  // It omits the count, so that a run of taps is announced once.
  const announcement = t('partner.bannerLabel', {
    name: title,
    message: t(`partner.activity.${summary.kind}`),
  });
  const Icon = ICON_BY_KIND[summary.kind] ?? Heart;
  const surfaceStyle = {
    top: insets.top + spacing.sm,
    backgroundColor: colors.containerRaised,
    borderColor: colors.accent,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  };

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => {
    const timer = setTimeout(onDismiss, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [summary, onDismiss]);

  function openItem(): void {
    onDismiss();
    router.navigate(getActivityPath(summary));
  }

  return (
    <Entrance style={[styles.banner, surfaceStyle]}>
      <SpringPressable
        aria-label={t('partner.bannerLabel', { name: title, message: body })}
        onPress={openItem}
        style={styles.button}
      >
        <View style={[styles.icon, { backgroundColor: colors.accent }]}>
          <Icon size={iconSize.md} color={colors.accentForeground} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" maxScale={1.5} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="callout" tone="muted" maxScale={1.5}>
            {body}
          </Text>
        </View>
      </SpringPressable>
      <IconButton variant="plain" icon={X} label={t('common.dismiss')} onPress={onDismiss} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  icon: { padding: spacing.md, borderRadius: radius.pill },
  text: { flex: 1 },
});
