import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addToDate, type CalendarDate } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/calendarGrid';
import { isCjkLanguage } from '../../domain/languages';
import { useFormatter, useLanguage } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

export type CalendarView = 'days' | 'month' | 'year';

interface ListToggleProps {
  unit: 'month' | 'year';
  monthStart: CalendarDate;
  view: CalendarView;
  onChangeView: (view: CalendarView) => void;
}

function ListToggle({ unit, monthStart, view, onChangeView }: ListToggleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useFormatter().formatDate(monthStart, unit);
  const isExpanded = view === unit;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <SpringPressable
      aria-label={t(`common.calendar.${unit}`, { value: text })}
      aria-expanded={isExpanded}
      onPress={() => onChangeView(isExpanded ? 'days' : unit)}
      style={[
        styles.toggle,
        unit === 'month' && styles.monthToggle,
        { backgroundColor: colors.containerRaised },
      ]}
    >
      <Text
        variant="calloutStrong"
        tone={isExpanded ? 'accent' : 'default'}
        maxScale={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {text}
      </Text>
      <Chevron size={iconSize.sm} color={isExpanded ? colors.accent : colors.foreground} />
    </SpringPressable>
  );
}

interface CalendarHeaderProps extends Omit<ListToggleProps, 'unit'> {
  range: DateRange;
  onChangeMonth: (monthStart: CalendarDate) => void;
}

export function CalendarHeader({ range, onChangeMonth, ...toggleProps }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const isYearFirst = isCjkLanguage(useLanguage());
  const { monthStart, view } = toggleProps;
  const nextMonthStart = addToDate(monthStart, { months: 1 });
  return (
    <View style={styles.header}>
      <ListToggle unit={isYearFirst ? 'year' : 'month'} {...toggleProps} />
      <ListToggle unit={isYearFirst ? 'month' : 'year'} {...toggleProps} />
      {view === 'days' && (
        <View style={styles.arrows}>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('common.calendar.previousMonth')}
            isDisabled={monthStart <= range.minDate}
            onPress={() => onChangeMonth(addToDate(monthStart, { months: -1 }))}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('common.calendar.nextMonth')}
            isDisabled={nextMonthStart > range.maxDate}
            onPress={() => onChangeMonth(nextMonthStart)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 6, paddingLeft: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
  monthToggle: { flexShrink: 1 },
  label: { flexShrink: 1, textTransform: 'capitalize' },
  arrows: { flexDirection: 'row', marginLeft: 'auto' },
});
