import { useTranslation } from 'react-i18next';
import { getHeartLevel, MAX_HEART_LEVEL } from '../../../domain/dailyHeart';
import { useRecords } from '../../../hooks/useAppStore';
import { useStartOfToday } from '../../../hooks/useTime';
import { ArtTile } from '../ArtTile';
import { useSendTap } from '../useSendTap';
import { LiquidHeart } from './LiquidHeart';

export function HeartTile() {
  const { t } = useTranslation();
  const nudges = useRecords('nudge');
  const level = getHeartLevel(nudges, useStartOfToday());
  const sendTap = useSendTap();
  const status =
    level === MAX_HEART_LEVEL
      ? t('partner.heart.full')
      : t('partner.heart.level', { level, maxLevel: MAX_HEART_LEVEL });
  return (
    <ArtTile
      label={t('partner.heart.label', { status })}
      caption={status}
      onPress={sendTap}
      renderArt={(size) => <LiquidHeart level={level} size={size} rippleKey={nudges.length} />}
    />
  );
}
