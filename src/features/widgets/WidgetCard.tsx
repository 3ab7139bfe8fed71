import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { WidgetName } from '../../domain/widgets';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { mixColors } from '../../theme/color';
import { spacing } from '../../theme/tokens';
import { WIDGET_SIDE } from './layouts/widgetLayout';
import type { WidgetPreviewData } from './useWidgetPreviews';
import { WidgetAction } from './WidgetAction';
import { WidgetPreview } from './WidgetPreview';

const SMALL_WIDGET_NAMES: readonly WidgetName[] = ['NextReunionWidget', 'NextPlanWidget'];
const MEDIUM_WIDGET_WIDTH = 330;
const MIN_FOOTER_ROW_WIDTH = 280;

export function WidgetCard({ name, data, isExample }: WidgetPreviewData) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const availableWidth = useWindowDimensions().width - 2 * (spacing.page + spacing.lg);
  const isStacked = isLargeText || availableWidth < MIN_FOOTER_ROW_WIDTH;
  const scale = Math.min(1, availableWidth / MEDIUM_WIDGET_WIDTH);
  const width = SMALL_WIDGET_NAMES.includes(name) ? WIDGET_SIDE : MEDIUM_WIDGET_WIDTH;
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[
          mixColors(colors.gradientStart, colors.accent, 0.55),
          mixColors(colors.gradientStart, colors.accentSecondary, 0.7),
        ]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.wallpaper}
      >
        <WidgetPreview data={data} width={width * scale} height={WIDGET_SIDE * scale} />
      </LinearGradient>
      <View style={[styles.footer, isStacked && styles.stackedFooter]}>
        <View style={[styles.description, !isStacked && styles.flexible]}>
          {isExample && (
            <Text variant="label" tone="highlight">
              {t('plans.locked.example')}
            </Text>
          )}
          <Text variant="subheading" role="heading">
            {t(`widgets.picker.${name}.name`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`widgets.picker.${name}.description`)}
          </Text>
        </View>
        <WidgetAction name={name} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  wallpaper: { alignItems: 'center', paddingVertical: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  stackedFooter: { flexDirection: 'column', alignItems: 'flex-start' },
  description: { gap: spacing.xxs, maxWidth: '100%' },
  flexible: { flex: 1 },
});
