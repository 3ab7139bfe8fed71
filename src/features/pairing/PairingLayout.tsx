import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useTextScale';
import { spacing } from '../../theme/tokens';
import { PairingRings, type RingsState } from './PairingRings';

const MIN_HEIGHT_FOR_RINGS = 700;

interface PairingLayoutProps {
  rings: RingsState;
  headline: string;
  message: string;
  /** Centres short content vertically. Otherwise the rings are omitted when space is short. */
  isCentered?: boolean;
  /** Defaults to a close button. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function PairingLayout({
  rings,
  headline,
  message,
  isCentered = false,
  header = <ScreenHeader navigation="close" />,
  footer,
  children,
}: PairingLayoutProps) {
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_RINGS;
  const isCompact = useIsLargeText() || isShortWindow;
  return (
    <Screen header={header} footer={footer} contentStyle={isCentered && styles.centered}>
      {(isCentered || !isCompact) && <PairingRings state={rings} />}
      <View aria-live="polite" style={styles.heading}>
        <AccentHeadline text={headline} variant={isCompact ? 'heading' : 'title'} align="center" />
        <Text tone="muted" align="center" style={styles.message}>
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
  message: { maxWidth: 310 },
});
