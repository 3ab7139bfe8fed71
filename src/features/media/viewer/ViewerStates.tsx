import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useTheme } from '../../../hooks/useTheme';
import type { MediaFailure } from '../../../runtime/media/mediaFailure';

function ViewerMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen header={<ScreenHeader navigation="close" />}>
      <EmptyState {...props} />
    </Screen>
  );
}

export function LoadingSnap({ isUnopened }: { isUnopened: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ViewerMessage
      art={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      title={t('media.snap.opening')}
      message={isUnopened ? t('media.snap.openingHint') : undefined}
    />
  );
}

export function ExpiredSnap() {
  const { t } = useTranslation();
  return (
    <ViewerMessage
      icon={CircleDashed}
      title={t('media.snap.fadedTitle')}
      message={t('media.snap.fadedMessage')}
    />
  );
}

export function FailedSnap({ failure, onRetry }: { failure: MediaFailure; onRetry: () => void }) {
  const { t } = useTranslation();
  if (failure === 'expired') return <ExpiredSnap />;
  const canRetry = failure !== 'corrupt' && failure !== 'missingFile';
  return (
    <ViewerMessage
      icon={failure === 'offline' ? WifiOff : ImageOff}
      title={t('media.snap.failedTitle')}
      message={t(`media.failures.${failure}`)}
    >
      {canRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </ViewerMessage>
  );
}
