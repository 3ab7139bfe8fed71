import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Palette from 'lucide-react-native/icons/palette';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatureLine } from '../../components/FeatureLine';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsLargeText } from '../../hooks/useTextScale';
import { spacing } from '../../theme/tokens';

const FEATURES = [
  ['plans', Plane],
  ['themes', Palette],
  ['media', Camera],
  ['flowers', Flower2],
  ['moods', Smile],
  ['video', Clapperboard],
] as const;

export function FeatureGrid() {
  const { t } = useTranslation();
  const width = useIsLargeText() ? '100%' : '50%';
  const rowGap = useIsCompactLayout() ? spacing.xs : spacing.md;
  return (
    <View style={[styles.grid, { rowGap }]}>
      {FEATURES.map(([name, icon]) => (
        <View key={name} style={[styles.cell, { width }]}>
          <FeatureLine icon={icon} text={t(`premium.feature.${name}`)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.xs },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
