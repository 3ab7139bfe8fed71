import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoupleAvatars } from '../../components/CoupleAvatars';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useAppStore } from '../../hooks/useAppStore';
import { selectOwnName, selectPartnerName } from '../../store/selectors';
import { HOME_HEADER_HEIGHT, spacing } from '../../theme/tokens';

export function HomeHeader() {
  const { t } = useTranslation();
  const ownName = useAppStore(selectOwnName);
  const partnerName = useAppStore(selectPartnerName);
  const title =
    ownName && partnerName
      ? t('common.coupleNames', { ownName, partnerName })
      : t('common.appName');
  return (
    <View style={styles.header}>
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
      <View accessible role="heading" aria-label={title}>
        {ownName || partnerName ? (
          <CoupleAvatars ownName={ownName} partnerName={partnerName} />
        ) : (
          <Logo size={40} />
        )}
      </View>
      <IconButton
        icon={Share}
        label={t('common.share')}
        onPress={() => router.navigate('/share')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HOME_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
  },
});
