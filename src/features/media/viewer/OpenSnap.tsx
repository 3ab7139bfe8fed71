import { LinearGradient } from 'expo-linear-gradient';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { Ephemeral } from '../../../domain/records';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useTheme } from '../../../hooks/useTheme';
import type { MediaContent } from '../../../runtime/media/MediaContent';
import { selectPartnerName } from '../../../store/selectors';
import { applyAlpha } from '../../../theme/color';
import { spacing } from '../../../theme/tokens';
import { Photo } from '../Photo';
import { ExpiryTimer, TIMER_WIDTH } from './ExpiryTimer';
import { KeepControl } from './KeepControl';
import { Pill, useOverlayColor } from './Pill';
import { useHoldToKeep } from './useHoldToKeep';

/** The part of each scrim that fades out beyond the controls. */
const SCRIM_FADE_HEIGHT = 48;

interface OpenSnapProps {
  media: Ephemeral;
  content: MediaContent;
  onLoad: () => void;
  onError: () => void;
}

export function OpenSnap({ media: { id, data }, ...photoProps }: OpenSnapProps) {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const overlayColor = useOverlayColor();
  const goBack = useGoBack();
  const name = useAppStore(selectPartnerName);
  const holdToKeep = useHoldToKeep(id);
  const scrimColors = [
    overlayColor,
    applyAlpha(background, 0.5),
    applyAlpha(background, 0),
  ] as const;

  return (
    <View style={[styles.screen, { backgroundColor: background }]}>
      <Pressable
        {...holdToKeep.holdProps}
        accessible={false}
        tabIndex={-1}
        disabled={data.kept}
        style={StyleSheet.absoluteFill}
      >
        <Photo {...photoProps} hasBackdrop label={t('media.snap.name')} style={styles.fill} />
      </Pressable>
      <LinearGradient
        colors={scrimColors}
        style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
      >
        <View style={styles.headerStart}>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={goBack}
            style={{ backgroundColor: overlayColor }}
          />
        </View>
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          maxScale={1.3}
          numberOfLines={2}
          style={styles.title}
        >
          {name ? t('media.snap.from', { name }) : t('media.snap.fromPartner')}
        </Text>
        <View style={styles.headerEnd}>
          {!data.kept && data.expiresAt !== null && <ExpiryTimer expiresAt={data.expiresAt} />}
        </View>
      </LinearGradient>
      <LinearGradient
        colors={scrimColors}
        start={{ x: 0.5, y: 1 }}
        end={{ x: 0.5, y: 0 }}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {data.kept ? (
          <Pill
            role="status"
            icon={BookmarkCheck}
            text={t('partner.status.keptByYou')}
            tone="highlight"
          />
        ) : (
          <KeepControl {...holdToKeep} />
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: SCRIM_FADE_HEIGHT,
  },
  // Equal sides centre the title, for as long as it fits between them.
  headerStart: { flexGrow: 1, maxWidth: TIMER_WIDTH },
  headerEnd: { minWidth: TIMER_WIDTH },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: SCRIM_FADE_HEIGHT,
  },
});
