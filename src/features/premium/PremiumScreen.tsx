import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Bouquet } from '../../components/flowers/Bouquet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FLOWER_TYPES } from '../../domain/recordData';
import { spacing } from '../../theme/tokens';
import { ActivePremium } from './ActivePremium';
import { FeatureGrid } from './FeatureGrid';
import { Paywall } from './Paywall';
import { PendingVerification } from './PendingVerification';
import { RestoreButton } from './RestoreButton';
import { usePremiumStatus } from './usePremiumStatus';

const FLOWERS = FLOWER_TYPES.map((type) => ({ id: type, type }));
/** Fractions of the window height. The smaller one keeps the offers and their terms in view. */
const BOUQUET_SIZES = { small: 0.175, large: 0.24 };

export function PremiumScreen() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const status = usePremiumStatus();
  const isActive = status === 'own' || status === 'partner';
  const isForSale = status === 'free' || status === 'expired';
  return (
    <Screen header={<ScreenHeader navigation="close" trailing={<RestoreButton />} />}>
      <View style={styles.hero}>
        <Bouquet
          flowers={FLOWERS}
          size={height * (isForSale ? BOUQUET_SIZES.small : BOUQUET_SIZES.large)}
        />
        <AccentHeadline
          text={t(`premium.headline.${isActive ? status : 'offer'}`)}
          align="center"
        />
      </View>
      <FeatureGrid />
      {isActive && <ActivePremium source={status} />}
      {status === 'pending' && <PendingVerification />}
      {isForSale && <Paywall hasExpired={status === 'expired'} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
});
