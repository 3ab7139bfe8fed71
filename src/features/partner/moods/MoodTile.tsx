import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { MoodField } from '../../../domain/moods';
import { usePartnerName } from '../../../hooks/usePartner';
import { useIsPremium } from '../../../hooks/usePremium';
import { useTheme } from '../../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../../theme/tokens';
import { openPremium } from '../../premium/openPremium';
import { TILE_GAP } from '../ArtTile';
import { useTileWidth } from '../useTileWidth';
import { MoodBadge } from './MoodBadge';
import { MoodSheet } from './MoodSheet';
import { useTodaysMoods } from './useTodaysMoods';

const BADGE_SIZE = 38;
/** Fits the longest title of any language at a text scale of 1. */
const REFERENCE_TILE_WIDTH = 118;

export function MoodTile({ field }: { field: MoodField }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const name = usePartnerName();
  const { ownValue, partnerValue, isMatch } = useTodaysMoods(field);
  const tileWidth = useTileWidth(2, TILE_GAP);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`partner.moods.fields.${field}`);
  const label = t(isMatch ? 'partner.moods.matchLabel' : 'partner.moods.tileLabel', {
    field: isPremium ? title : t('partner.locked', { feature: title }),
    name,
    ownValue: t(`partner.moods.values.${ownValue ?? 'none'}`),
    partnerValue: t(`partner.moods.values.${partnerValue ?? 'none'}`),
  });
  const Icon = isPremium ? ChevronRight : Lock;

  return (
    <>
      <Card
        label={label}
        isHighlighted={isMatch}
        onPress={isPremium ? () => setIsSheetOpen(true) : openPremium}
        style={styles.tile}
      >
        <Text variant="label" tone="muted" maxScale={tileWidth / REFERENCE_TILE_WIDTH}>
          {title}
        </Text>
        <View style={styles.row}>
          <View style={styles.badges}>
            <MoodBadge author="own" field={field} value={ownValue} size={BADGE_SIZE} />
            <MoodBadge author="partner" field={field} value={partnerValue} size={BADGE_SIZE} />
          </View>
          <Icon size={iconSize.sm} color={isPremium ? colors.mutedForeground : colors.highlight} />
        </View>
        {isMatch && (
          <View style={[styles.tag, { backgroundColor: colors.accent }]}>
            <Text variant="captionStrong" tone="onAccent" maxScale={1}>
              {t('partner.moods.match')}
            </Text>
          </View>
        )}
      </Card>
      {isSheetOpen && <MoodSheet field={field} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  tag: {
    position: 'absolute',
    top: -spacing.sm,
    right: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
