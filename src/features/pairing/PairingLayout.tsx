import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';
import { PairingRings, type RingsState } from './PairingRings';

interface PairingLayoutProps {
  rings: RingsState;
  headline: string;
  message: string;
  /** Centres short content vertically. Otherwise the rings are omitted when space is short. */
  isCentered?: boolean;
  /** Defaults to a close button. */
  header?: ReactNode;
  footer?: ReactNode;
  background?: ReactNode;
  children?: ReactNode;
}

export function PairingLayout({
  rings,
  headline,
  message,
  isCentered = false,
  header = <ScreenHeader navigation="close" />,
  footer,
  background,
  children,
}: PairingLayoutProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      header={header}
      footer={footer}
      background={background}
      contentStyle={isCentered && styles.centered}
    >
      {(isCentered || !isCompact) && <PairingRings state={rings} />}
      <View style={styles.heading}>
        <AccentHeadline text={headline} variant={isCompact ? 'heading' : 'title'} align="center" />
        <Text
          variant={isCompact ? 'callout' : 'body'}
          tone="muted"
          align="center"
          style={!isCompact && styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  message: { maxWidth: 324 },
});
