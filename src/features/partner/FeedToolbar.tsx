import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { useAction } from '../../hooks/useAction';
import { useIsPremium } from '../../hooks/usePremium';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';

export function FeedToolbar() {
  const { t } = useTranslation();
  const { partner, notifier } = useRuntime();
  const isPremium = useIsPremium();
  const sendHeartRain = useAction(partner.sendHeartRain, {
    onSuccess: () => notifier.celebrations.playCelebration({ kind: 'heartRain' }),
  });
  return (
    <View style={styles.toolbar}>
      <SectionLabel title={t('partner.feed.title')} />
      <View style={styles.buttons}>
        <Button
          variant="link"
          size="compact"
          icon={isPremium ? CloudRain : Lock}
          label={t('partner.feed.heartRain')}
          onPress={() => (isPremium ? sendHeartRain.run() : router.push('/premium'))}
        />
        <Button
          variant="link"
          size="compact"
          icon={Bookmark}
          label={t('partner.kept.title')}
          onPress={() => router.push('/kept')}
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xs },
});
