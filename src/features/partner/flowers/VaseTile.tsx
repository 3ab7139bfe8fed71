import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Bouquet } from '../../../components/flowers/Bouquet';
import { ArtTile } from '../ArtTile';
import { useBouquetFlowers, useFlowers } from './useFlowers';

export function VaseTile() {
  const { t } = useTranslation();
  const flowers = useBouquetFlowers(useFlowers());
  const isEmpty = flowers.length === 0;
  const status = isEmpty
    ? t('partner.vase.emptyTitle')
    : t('partner.vase.flowerCount', { count: flowers.length });
  return (
    <ArtTile
      label={t('partner.vase.label', { status })}
      caption={isEmpty ? t('partner.vase.title') : status}
      onPress={() => router.navigate('/vase')}
      renderArt={(size) => <Bouquet flowers={flowers} size={size} />}
    />
  );
}
