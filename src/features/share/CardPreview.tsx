import type { DOMProps } from 'expo/dom';
import { lazy, memo, Suspense, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLanguage } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import type { CardExporter } from '../../runtime/share/cardExporter';
import { radius } from '../../theme/tokens';
import { ASPECT_RATIOS, getFinalNumeral, type Card } from './canvas/Card';

/** Memoized, because each render sends every prop to the WebView and restarts its job. */
const CardCanvas = memo(lazy(() => import('./canvas/CardCanvas')));

const WEB_VIEW_PROPS: DOMProps = {
  testID: 'card-web-view',
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
};

function describeCard({ names, content }: Card): string {
  const figure = `${getFinalNumeral(content)} ${content.unit}`.trim();
  return [names, content.label, content.title, figure, content.date].filter(Boolean).join(', ');
}

/** Shows `card` at the largest size that fits, and runs the jobs of `exporter`. */
export function CardPreview({ card, exporter }: { card: Card; exporter: CardExporter }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const job = useStore(exporter.state, (state) => (state.status === 'encoding' ? state.job : null));
  const [availableSize, measureAvailableSize] = useLayoutSize();
  const [isPainted, setIsPainted] = useState(false);
  const markPainted = useCallback(() => setIsPainted(true), []);

  const aspectRatio = ASPECT_RATIOS[card.format];
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
  const frameStyle = {
    width,
    height: width / aspectRatio,
    backgroundColor: colors.container,
    boxShadow: `0 0 0 1px ${colors.border}, 0 10px 32px ${colors.shadow}`,
  };

  return (
    <View onLayout={measureAvailableSize} style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('share.preview', { description: describeCard(card) })}
        aria-busy={!isPainted}
        style={[styles.frame, frameStyle]}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
          <Suspense>
            <CardCanvas
              card={card}
              language={language}
              job={job}
              onPaint={markPainted}
              onExportEvent={exporter.receiveEvent}
              dom={WEB_VIEW_PROPS}
            />
          </Suspense>
        </View>
        {!isPainted && <ActivityIndicator aria-hidden color={colors.accent} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 220, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', justifyContent: 'center', borderRadius: radius.lg },
  canvas: { overflow: 'hidden', borderRadius: radius.lg, pointerEvents: 'none' },
});
