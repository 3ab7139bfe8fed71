import { useMemo } from 'react';
import {
  listCityOptions,
  listDefaultOptions,
  searchCityOptions,
  type CityOption,
} from '../../../domain/timeZoneSearch';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLanguage } from '../../../hooks/useLocale';
import { useRuntime } from '../../../hooks/useRuntime';
import { getPlaceNames } from '../../../i18n/placeNames';
import { selectPartnerProfile } from '../../../store/selectors';

/** Without a `query`, the selected zone, the partner's and this device's come first. */
export function useCityOptions(query: string, selectedTimeZone: string): CityOption[] {
  const language = useLanguage();
  const ownTimeZone = useRuntime().services.clock.getTimeZone();
  const partnerTimeZone = useAppStore(selectPartnerProfile)?.data.timeZone ?? ownTimeZone;
  const options = useMemo(() => listCityOptions(getPlaceNames(language)), [language]);
  return useMemo(
    () =>
      query.trim() === ''
        ? listDefaultOptions(options, [selectedTimeZone, partnerTimeZone, ownTimeZone])
        : searchCityOptions(options, query),
    [options, query, selectedTimeZone, partnerTimeZone, ownTimeZone],
  );
}
