import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeaturedCard } from '../../../components/FeaturedCard';
import { Text } from '../../../components/Text';
import { PAIRING_CODE_LENGTH, splitPairingCode } from '../../../domain/pairingCode';
import { useIsLargeText } from '../../../hooks/useTextScale';
import { useTheme } from '../../../hooks/useTheme';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

const PLACEHOLDER_CODE = '·'.repeat(PAIRING_CODE_LENGTH);

interface CodeCardProps {
  /** `null` shows placeholders. */
  code: string | null;
  caption: string;
  action: ReactNode;
}

/** Makes a screen reader say each character, and pause between groups. */
function spellCode(code: string): string {
  return splitPairingCode(code)
    .map((group) => group.split('').join(' '))
    .join(', ');
}

export function CodeCard({ code, caption, action }: CodeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flexBasis = useIsLargeText() ? '45%' : '30%';
  return (
    <FeaturedCard style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={
          code ? t('pairing.invite.codeLabel', { code: spellCode(code) }) : t('common.loading')
        }
        style={styles.groups}
      >
        {splitPairingCode(code ?? PLACEHOLDER_CODE).map((group, index) => (
          <View
            key={index}
            style={[styles.group, { flexBasis, backgroundColor: colors.background }]}
          >
            <Text variant="code" tone={code ? 'default' : 'muted'} maxScale={1.5}>
              {group}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.captionRow}>
        <Text variant="caption" tone="muted" maxScale={1.5} style={styles.caption}>
          {caption}
        </Text>
        {action}
      </View>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  group: {
    flexGrow: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  caption: { flex: 1 },
});
