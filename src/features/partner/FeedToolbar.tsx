import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { useAction } from '../../hooks/useAction';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsPremium } from '../../hooks/usePremium';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';
import { openPremium } from '../premium/openPremium';

export function FeedToolbar() {
  const { t } = useTranslation();
  const { partner, notifier } = useRuntime();
  const isPremium = useIsPremium();
  const isCompact = useIsCompactLayout();
  const sendHeartRain = useAction(partner.sendHeartRain, {
    onSuccess: () => notifier.celebrations.playCelebration({ kind: 'heartRain' }),
  });
  const heartRainLabel = t('partner.feed.heartRain');

  return (
    <View style={styles.toolbar}>
      {!isCompact && <SectionLabel title={t('partner.feed.title')} />}
      <View style={[styles.buttons, isCompact && styles.fullWidthButtons]}>
        <Button
          variant="link"
          size="compact"
          icon={isPremium ? CloudRain : Lock}
          label={heartRainLabel}
          accessibilityLabel={
            isPremium ? undefined : t('partner.locked', { feature: heartRainLabel })
          }
          onPress={isPremium ? sendHeartRain.run : openPremium}
        />
        <Button
          variant="link"
          size="compact"
          icon={Bookmark}
          label={t('partner.kept.title')}
          onPress={() => router.navigate('/kept')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  fullWidthButtons: { flexGrow: 1, justifyContent: 'space-around' },
});
