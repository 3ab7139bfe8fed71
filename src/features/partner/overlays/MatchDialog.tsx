import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../../components/AccentHeadline';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/dialog/Dialog';
import { Entrance } from '../../../components/Entrance';
import { FeaturedCard } from '../../../components/FeaturedCard';
import { Text } from '../../../components/Text';
import type { MoodMatch } from '../../../domain/moods';
import { useTheme } from '../../../hooks/useTheme';
import { spacing } from '../../../theme/tokens';
import { MoodBadge } from '../moods/MoodBadge';
import { FallingHearts } from './FallingHearts';

const BADGE_SIZE = 96;

interface MatchDialogProps extends Pick<MoodMatch, 'field' | 'value'> {
  onClose: () => void;
}

export function MatchDialog({ field, value, onClose }: MatchDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Dialog label={t(`partner.activity.${field}Match`)} onRequestClose={onClose}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <FallingHearts />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <Entrance>
          <FeaturedCard style={styles.card}>
            <View style={styles.badges}>
              <Entrance index={3} style={styles.firstBadge}>
                <MoodBadge author="own" field={field} value={value} size={BADGE_SIZE} />
              </Entrance>
              <Entrance index={6}>
                <MoodBadge author="partner" field={field} value={value} size={BADGE_SIZE} />
              </Entrance>
            </View>
            <Text variant="label" tone="highlight" align="center">
              {t(`partner.moods.values.${value}`)}
            </Text>
            <AccentHeadline text={t('partner.moods.matchTitle')} align="center" />
            <Text tone="muted" align="center">
              {t(`partner.moods.matchMessages.${field}`)}
            </Text>
            <Button
              label={t('partner.moods.matchDismiss')}
              onPress={onClose}
              style={styles.button}
            />
          </FeaturedCard>
        </Entrance>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  card: { gap: spacing.xs },
  badges: { flexDirection: 'row', justifyContent: 'center', marginVertical: spacing.md },
  firstBadge: { marginRight: -spacing.md },
  button: { marginTop: spacing.lg },
});
