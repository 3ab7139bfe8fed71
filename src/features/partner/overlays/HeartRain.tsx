import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FALL_DURATION_MS, FallingHearts } from './FallingHearts';

export function HeartRain({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();

  useEffect(() => {
    const timer = setTimeout(onFinish, FALL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onFinish]);

  return (
    <View
      role="img"
      aria-label={t('partner.feed.heartRain')}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <FallingHearts />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
