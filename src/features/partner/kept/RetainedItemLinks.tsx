import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flower2 from 'lucide-react-native/icons/flower-2';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useRecords } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useLocale';
import { useKeptItems } from './useKeptItems';

/** Links to the kept items and the flowers, which remain after unpairing. */
export function RetainedItemLinks() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const keptCount = useKeptItems().length;
  const flowerCount = useRecords('flower').length;
  if (keptCount === 0 && flowerCount === 0) return null;
  return (
    <ListGroup title={t('partner.kept.memories')}>
      {keptCount > 0 && (
        <ListRow
          icon={Bookmark}
          label={t('partner.kept.title')}
          value={formatNumber(keptCount)}
          onPress={() => router.navigate('/kept')}
        />
      )}
      {flowerCount > 0 && (
        <ListRow
          icon={Flower2}
          label={t('partner.vase.title')}
          value={formatNumber(flowerCount)}
          onPress={() => router.navigate('/vase')}
        />
      )}
    </ListGroup>
  );
}
