import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { getKeptStatus } from '../../../components/feed/statuses';
import { StatusLine } from '../../../components/feed/StatusLine';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { KeptItem } from '../../../domain/keptItems';
import { useIsOwnDevice, usePartnerName } from '../../../hooks/usePartner';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { KeptMedia } from '../../media/KeptMedia';
import { useSentDate } from '../useSentDate';

export function KeptCard({ item, onRemove }: { item: KeptItem; onRemove: () => void }) {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const isOwn = useIsOwnDevice(item.data.from);
  const date = useSentDate(item.data.sentAt);
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="muted" style={styles.date}>
        {date}
      </Text>
      {item.type === 'nudge' && (
        <Text variant="subheading" size={20} selectable>
          {t('partner.kept.quote', { text: item.data.text })}
        </Text>
      )}
      {item.type === 'ephemeral' && <KeptMedia key={item.id} media={item} />}
      <View style={styles.footer}>
        <View style={styles.status}>
          <StatusLine
            {...getKeptStatus(isOwn, partnerName, t)}
            tone={isOwn ? 'highlight' : 'accent'}
          />
        </View>
        {!isOwn && (
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t('partner.kept.remove')}
            onPress={onRemove}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  date: { marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginRight: -spacing.md,
  },
  status: { flex: 1 },
});
