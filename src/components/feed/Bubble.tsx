import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePartnerName } from '../../hooks/usePartner';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';
import { StatusLine, type Status } from './StatusLine';

const TAIL_RADIUS = 6;

interface BubbleProps {
  isOwn: boolean;
  text: string;
  status: Status;
  icon?: LucideIcon;
  /** Art or a control in place of `icon`. */
  leading?: ReactNode;
  /** Whether the background is the accent colour. By default it is for an own item. */
  isAccented?: boolean;
  /** Runs on a long press, and from a button beside the bubble. */
  keepAction?: { label: string; onPress: () => void };
  onPress?: () => void;
  /** Shown between `text` and `status`. */
  children?: ReactNode;
}

/** One item of the Partner feed. Own items align right. */
export function Bubble({
  isOwn,
  text,
  status,
  icon: Icon,
  leading,
  isAccented = isOwn,
  keepAction,
  onPress,
  children,
}: BubbleProps) {
  const { t } = useTranslation();
  const { colors, mode } = useTheme();
  const partnerName = usePartnerName();
  const name = isOwn ? t('common.you') : partnerName;
  // In a light theme, `containerRaised` is almost the colour of the screen's gradient.
  const plainColor = mode === 'light' ? colors.container : colors.containerRaised;
  const surfaceStyle = isAccented
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: plainColor, borderColor: colors.border };
  const bubbleProps = {
    accessible: true,
    role: onPress ? ('button' as const) : ('group' as const),
    'aria-label': t('partner.feed.bubbleLabel', { name, content: text, status: status.text }),
    style: [styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble, surfaceStyle],
  };
  const content = (
    <>
      {leading}
      {Icon && (
        <View>
          <Icon size={iconSize.lg} color={isAccented ? colors.accentForeground : colors.accent} />
        </View>
      )}
      <View style={styles.body}>
        <Text variant={Icon ? 'bodyStrong' : 'body'} tone={isAccented ? 'onAccent' : 'default'}>
          {text}
        </Text>
        {children}
        <StatusLine {...status} tone={isAccented ? 'onAccent' : status.tone} />
      </View>
    </>
  );

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {onPress || keepAction ? (
        <SpringPressable {...bubbleProps} onPress={onPress} onLongPress={keepAction?.onPress}>
          {content}
        </SpringPressable>
      ) : (
        <View {...bubbleProps}>{content}</View>
      )}
      {keepAction && <IconButton variant="plain" icon={BookmarkPlus} {...keepAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexShrink: 1,
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
  partnerBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  body: { flexShrink: 1, gap: spacing.xxs },
});
