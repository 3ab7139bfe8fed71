import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Bouquet } from '../../../components/flowers/Bouquet';
import { ArtTile } from '../ArtTile';
import { useBouquetFlowers, useFlowers } from './useFlowers';

export function VaseTile() {
  const { t } = useTranslation();
  const flowers = useBouquetFlowers(useFlowers());
  const status =
    flowers.length === 0
      ? t('partner.vase.emptyTitle')
      : t('partner.vase.flowerCount', { count: flowers.length });
  return (
    <ArtTile
      label={t('partner.vase.label', { status })}
      caption={status}
      onPress={() => router.push('/vase')}
      renderArt={(size) => <Bouquet flowers={flowers} size={size} />}
    />
  );
}
