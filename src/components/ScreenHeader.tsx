import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X };
/** In a narrower window, the longest translated title wraps at the `title` size. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  navigation?: keyof typeof NAVIGATION_ICONS;
  /** Replaces going back as the action of the `navigation` button. */
  onNavigate?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation,
  onNavigate,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { width } = useWindowDimensions();
  const titleVariant = width < MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'title';
  return (
    <View style={styles.header}>
      {navigation && (
        <IconButton
          icon={NAVIGATION_ICONS[navigation]}
          label={t(`common.${navigation}`)}
          onPress={onNavigate ?? goBack}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant={titleVariant} maxScale={1.15} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted" maxScale={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
