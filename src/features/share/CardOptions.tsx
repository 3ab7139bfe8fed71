import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SpringPressable } from '../../components/SpringPressable';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useTextScale';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import type { CardFormat } from './canvas/Card';

const FORMATS: readonly CardFormat[] = ['story', 'square'];

export interface CardOptionValues {
  format: CardFormat;
  showsNames: boolean;
}

interface CardOptionsProps {
  values: CardOptionValues;
  hasNames: boolean;
  onChange: (changes: Partial<CardOptionValues>) => void;
}

export function CardOptions({ values, hasNames, onChange }: CardOptionsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.options, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.formats}>
        <SegmentedControl
          label={t('share.format.label')}
          options={FORMATS.map((value) => ({ value, label: t(`share.format.${value}`) }))}
          value={values.format}
          onChange={(format) => onChange({ format })}
        />
      </View>
      {hasNames && (
        <SpringPressable
          role="switch"
          aria-checked={values.showsNames}
          haptic="selection"
          onPress={() => onChange({ showsNames: !values.showsNames })}
          style={styles.namesSwitch}
        >
          <Text variant="calloutStrong">{t('share.names')}</Text>
          <SwitchIndicator isOn={values.showsNames} />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { columnGap: spacing.lg, rowGap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  formats: { flexGrow: 1, flexBasis: 160 },
  namesSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
});
