import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Emoji } from '../../../components/Emoji';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  EMOJI_BY_MOOD_VALUE,
  VALUES_BY_MOOD_FIELD,
  type MoodField,
  type MoodValue,
} from '../../../domain/moods';
import { useAction } from '../../../hooks/useAction';
import { usePartnerName } from '../../../hooks/usePartner';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/tokens';
import { OptionGrid, OptionTile } from '../OptionTile';
import { MoodBadge } from './MoodBadge';
import { useTodaysMoods } from './useTodaysMoods';

export function MoodSheet({ field, onClose }: { field: MoodField; onClose: () => void }) {
  const { t } = useTranslation();
  const { partner } = useRuntime();
  const name = usePartnerName();
  const { ownValue, partnerValue } = useTodaysMoods(field);
  const saveMood = useAction((value: MoodValue | null) => partner.saveMood({ [field]: value }), {
    onSuccess: onClose,
  });
  const partnerText = t(`partner.moods.values.${partnerValue ?? 'none'}`);

  return (
    <Sheet title={t(`partner.moods.questions.${field}`)} onClose={onClose}>
      <View style={styles.partnerRow}>
        <MoodBadge author="partner" field={field} value={partnerValue} size={32} />
        <Text variant="callout" tone="muted" style={styles.partnerText}>
          {t('partner.moods.partnerValue', { name, value: partnerText })}
        </Text>
      </View>
      <OptionGrid label={t(`partner.moods.fields.${field}`)}>
        {VALUES_BY_MOOD_FIELD[field].map((value) => (
          <OptionTile
            key={value}
            label={t(`partner.moods.values.${value}`)}
            isSelected={value === ownValue}
            onPress={() => saveMood.run(value)}
          >
            <Emoji emoji={EMOJI_BY_MOOD_VALUE[value]} size={30} />
          </OptionTile>
        ))}
      </OptionGrid>
      {ownValue && (
        <Button
          variant="plain"
          label={t('partner.moods.clear')}
          onPress={() => saveMood.run(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  partnerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  partnerText: { flex: 1 },
});
