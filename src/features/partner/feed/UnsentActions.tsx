import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/tokens';

export function UnsentActions({ nudgeIds }: { nudgeIds: readonly string[] }) {
  const { t } = useTranslation();
  const { partner } = useRuntime();
  const resendNudges = useAction(partner.resendNudges);
  const discardNudges = useAction(partner.discardNudges);
  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        size="compact"
        label={t('common.remove')}
        onPress={() => discardNudges.run(nudgeIds)}
      />
      <Button
        variant="link"
        size="compact"
        icon={RotateCw}
        label={t('partner.feed.resend')}
        onPress={() => resendNudges.run(nudgeIds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
