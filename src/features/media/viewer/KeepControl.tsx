import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { SpringPressable } from '../../../components/SpringPressable';
import { Text } from '../../../components/Text';
import { usePartnerName } from '../../../hooks/usePartner';
import { useTheme } from '../../../hooks/useTheme';
import { spacing } from '../../../theme/tokens';
import { Pill } from './Pill';
import type { HoldToKeep } from './useHoldToKeep';

/** A hold keeps the snap at once. A tap asks first, which also serves screen readers. */
export function KeepControl({ keepSnap, holdProgress, holdProps }: HoldToKeep) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = usePartnerName();
  const [isConfirming, setIsConfirming] = useState(false);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: holdProgress.get() }] }));
  const fillStyle = [styles.fill, { backgroundColor: colors.accent }, progressStyle];

  return (
    <>
      <SpringPressable {...holdProps} onPress={() => setIsConfirming(true)} style={styles.button}>
        <Pill
          icon={Bookmark}
          text={t('media.keep.hold')}
          background={<Animated.View style={fillStyle} />}
          style={[styles.pill, { borderColor: colors.accent }]}
        />
      </SpringPressable>
      <Text variant="caption" align="center" maxScale={1.5}>
        {t('media.keep.notice', { name })}
      </Text>
      {isConfirming && (
        <ConfirmationSheet
          title={t('media.keep.title')}
          message={t('media.keep.message', { name })}
          confirmLabel={t('media.keep.confirm')}
          isPending={keepSnap.isPending}
          onConfirm={() => keepSnap.run()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  pill: { minHeight: 50, borderWidth: 1, paddingHorizontal: spacing.xxl },
  fill: { position: 'absolute', inset: 0, opacity: 0.55, transformOrigin: 'left' },
});
