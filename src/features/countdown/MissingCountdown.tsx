import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAreRecordsLoaded } from '../../hooks/useAppStore';

export function MissingCountdown() {
  const { t } = useTranslation();
  const isLoaded = useAreRecordsLoaded();
  return (
    <Screen header={<ScreenHeader navigation="back" />}>
      {isLoaded && (
        <EmptyState
          icon={CalendarX}
          title={t('countdown.missing.title')}
          message={t('countdown.missing.message')}
        >
          <Button
            label={t('countdown.missing.action')}
            onPress={() => router.dismissTo('/plans')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
