import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, spacing } from '../../theme/tokens';

interface LegalPageProps {
  page: 'privacy' | 'terms';
  sections: readonly { icon: LucideIcon; title: string; body: string }[];
}

export function LegalPage({ page, sections }: LegalPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen
      contentStyle={styles.content}
      header={<ScreenHeader title={t(`legal.${page}.title`)} navigation="back" />}
    >
      <View style={styles.introduction}>
        <AccentHeadline variant="heading" text={t(`legal.${page}.headline`)} />
        <Text tone="muted">{t(`legal.${page}.summary`)}</Text>
      </View>
      {sections.map(({ icon: Icon, title, body }) => (
        <Card key={title} style={styles.section}>
          <View style={styles.sectionHeader}>
            <Icon size={iconSize.md} color={colors.accent} />
            <Text role="heading" variant="bodyStrong" style={styles.sectionTitle}>
              {title}
            </Text>
          </View>
          <Text variant="callout" size={15} tone="muted">
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  section: { gap: spacing.sm },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
});
