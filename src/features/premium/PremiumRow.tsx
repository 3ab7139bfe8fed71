import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { openPremium } from './openPremium';
import { usePremiumStatus } from './usePremiumStatus';

export function PremiumRow() {
  const { t } = useTranslation();
  const status = usePremiumStatus();
  return (
    <ListRow
      icon={Sparkles}
      label={t('common.premium')}
      value={t(`premium.status.${status}`)}
      onPress={openPremium}
    />
  );
}
