import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Entrance } from '../../../components/Entrance';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing } from '../../../theme/tokens';

export function EmptyFeed() {
  const { t } = useTranslation();
  const padding = useIsCompactLayout() ? spacing.xs : spacing.xxl;
  return (
    <Entrance index={3} style={[styles.container, { padding }]}>
      <Text variant="subheading" align="center">
        {t('partner.feed.emptyTitle')}
      </Text>
      <Text variant="callout" tone="muted" align="center">
        {t('partner.feed.emptyMessage')}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
