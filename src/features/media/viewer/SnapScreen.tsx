import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { ThemeProvider } from '../../../components/ThemeProvider';
import { useAppStore, useAreRecordsLoaded } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useNow } from '../../../hooks/useTime';
import { useToast } from '../../../hooks/useToast';
import { selectAvailableMedia } from '../../../store/mediaSelectors';
import { DEFAULT_THEME } from '../../../theme/themes';
import { SnapLoader } from './SnapLoader';
import { ExpiredSnap } from './ViewerStates';

function SnapViewer({ id }: { id: string }) {
  const { t } = useTranslation();
  const nowMs = useNow().toMillis();
  const media = useAppStore((store) => selectAvailableMedia(store, id, nowMs));
  const snap = media?.data.kind === 'photo' ? media : null;
  const [wasAvailable] = useState(snap !== null);
  const isVisible = useIsScreenVisible();
  const shouldClose = wasAvailable && !snap && isVisible;
  const goBack = useGoBack();
  const showToast = useToast();

  useEffect(() => {
    if (!shouldClose) return;
    showToast(t('media.snap.faded'));
    goBack();
  }, [shouldClose, showToast, goBack, t]);

  // No plaintext stays in memory while the app is in the background.
  if (!isVisible) return <Screen />;
  return (
    <>
      <StatusBar style="light" />
      {snap ? <SnapLoader snap={snap} /> : <ExpiredSnap />}
    </>
  );
}

/** Dark in every theme, as a photo viewer is. */
export function SnapScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const areRecordsLoaded = useAreRecordsLoaded();
  return (
    <ThemeProvider theme={DEFAULT_THEME}>
      {areRecordsLoaded ? <SnapViewer key={id} id={id} /> : <Screen />}
    </ThemeProvider>
  );
}
