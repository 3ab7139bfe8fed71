import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { EmptyState } from '../../../components/EmptyState';
import { SheetList } from '../../../components/SheetList';
import { TextField } from '../../../components/TextField';
import { findSupportedTimeZone } from '../../../domain/timeZones';
import type { CityOption } from '../../../domain/timeZoneSearch';
import { useFormatter } from '../../../hooks/useLocale';
import { useNow } from '../../../hooks/useTime';
import { spacing } from '../../../theme/tokens';
import { useCityOptions } from './useCityOptions';

export interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** Renders nothing for a zone that is newer than the device's time-zone data. */
function CityRow({ option, value, onChange }: TimeZonePickerProps & { option: CityOption }) {
  const { t } = useTranslation();
  const { formatCity, formatTime } = useFormatter();
  const now = useNow();
  const timeZone = findSupportedTimeZone(option.timeZone);
  if (timeZone === null) return null;
  return (
    <ChoiceRow
      label={option.city}
      description={t('plans.zonePicker.details', {
        country: option.country,
        time: formatTime(now.setZone(timeZone)),
      })}
      isSelected={option.city === formatCity(value) && timeZone === findSupportedTimeZone(value)}
      onPress={() => onChange(timeZone)}
    />
  );
}

export function TimeZonePicker({ value, onChange }: TimeZonePickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useCityOptions(query, value);
  return (
    <>
      <TextField
        label={t('plans.zonePicker.search')}
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.search}
      />
      <SheetList
        // Remounting resets the scroll offset.
        key={query}
        data={options}
        keyExtractor={({ timeZone, city }) => `${timeZone}:${city}`}
        renderItem={({ item }) => <CityRow option={item} value={value} onChange={onChange} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('plans.zonePicker.noResults')}
            message={t('plans.zonePicker.noResultsHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxxl },
});
