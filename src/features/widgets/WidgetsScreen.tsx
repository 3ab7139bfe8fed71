import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAreRecordsLoaded } from '../../hooks/useAppStore';
import { useWidgetPreviews } from './useWidgetPreviews';
import { WidgetCard } from './WidgetCard';
import { WidgetInstructionsSheet } from './WidgetInstructionsSheet';

export function WidgetsScreen() {
  const { t } = useTranslation();
  const areRecordsLoaded = useAreRecordsLoaded();
  const previews = useWidgetPreviews();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('widgets.gallery.title')} navigation="back" />}
      footer={
        <Button
          label={t('widgets.gallery.instructionsTitle')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <Text tone="muted">{t('widgets.gallery.introduction')}</Text>
      {!areRecordsLoaded && <LoadingIndicator />}
      {areRecordsLoaded &&
        previews.map((preview, index) => (
          <Entrance key={preview.name} index={index}>
            <WidgetCard {...preview} />
          </Entrance>
        ))}
      <Notice icon={EyeOff} message={t('widgets.gallery.privacy')} />
      {isSheetOpen && <WidgetInstructionsSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
