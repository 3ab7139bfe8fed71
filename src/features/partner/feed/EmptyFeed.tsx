import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Entrance } from '../../../components/Entrance';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

export function EmptyFeed() {
  const { t } = useTranslation();
  return (
    <Entrance index={3} style={styles.container}>
      <Text variant="subheading" align="center">
        {t('partner.feed.emptyTitle')}
      </Text>
      <Text variant="callout" tone="muted" align="center">
        {t('partner.feed.emptyMessage')}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, padding: spacing.xxl } });
