import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ActivePremium } from './ActivePremium';
import { FeatureGrid } from './FeatureGrid';
import { Paywall } from './Paywall';
import { PendingVerification } from './PendingVerification';
import { PremiumHero } from './PremiumHero';
import { RestoreButton } from './RestoreButton';
import { usePremiumStatus } from './usePremiumStatus';

export function PremiumScreen() {
  const { t } = useTranslation();
  const status = usePremiumStatus();
  const isActive = status === 'own' || status === 'partner';
  const isForSale = status === 'free' || status === 'expired';
  return (
    <Screen header={<ScreenHeader navigation="close" trailing={<RestoreButton />} />}>
      <PremiumHero
        headline={t(`premium.headline.${isActive ? status : 'offer'}`)}
        hasOffers={isForSale}
      />
      <FeatureGrid />
      {isActive && <ActivePremium source={status} />}
      {status === 'pending' && <PendingVerification />}
      {isForSale && <Paywall hasExpired={status === 'expired'} />}
    </Screen>
  );
}
