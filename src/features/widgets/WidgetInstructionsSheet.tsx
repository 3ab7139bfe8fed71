import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useLocale';
import { spacing } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2, 3] as const;
const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

export function WidgetInstructionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Sheet title={t('widgets.gallery.instructionsTitle')} onClose={onClose}>
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} accessible style={styles.step}>
          <Text variant="title" tone="accent" align="center" style={styles.stepNumber}>
            {formatNumber(stepNumber)}
          </Text>
          <Text style={styles.stepText}>{t(`widgets.gallery.${PLATFORM}.step${stepNumber}`)}</Text>
        </View>
      ))}
      <Notice icon={Lightbulb} message={t(`widgets.gallery.${PLATFORM}.tip`)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: { minWidth: spacing.xxxl },
  stepText: { flex: 1 },
});
