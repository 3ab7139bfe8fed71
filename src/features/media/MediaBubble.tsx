import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Bubble } from '../../components/feed/Bubble';
import type { Ephemeral } from '../../domain/records';
import { useIsOwnDevice } from '../../hooks/usePartner';
import { useTheme } from '../../hooks/useTheme';
import { iconSize } from '../../theme/tokens';
import { formatTimer } from './formatTimer';
import { useKeepMedia } from './useKeepMedia';
import { useMediaState } from './useMediaState';
import { useMediaStatus } from './useMediaStatus';
import { VoiceBubble } from './voice/VoiceBubble';

export function MediaBubble({ media }: { media: Ephemeral }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, from, durationSec } = media.data;
  const isOwn = useIsOwnDevice(from);
  const state = useMediaState(media);
  const status = useMediaStatus(media);
  const keepMedia = useKeepMedia(media.id);
  const canKeep = !isOwn && state === 'opened';
  const keepAction = { label: t(`media.keep.${kind}`), onPress: () => keepMedia.run() };
  const snapText = t(!isOwn && state === 'sent' ? 'media.snap.new' : 'media.snap.name');
  const voiceText = t('media.voice.name', { duration: formatTimer(durationSec) });
  const bubbleProps = {
    isOwn,
    status,
    text: kind === 'photo' ? snapText : voiceText,
    keepAction: canKeep ? keepAction : undefined,
  };

  if (state === 'expired') {
    const icon = <CircleDashed size={iconSize.lg} color={colors.mutedForeground} />;
    return <Bubble {...bubbleProps} isAccented={false} leading={icon} />;
  }
  if (kind === 'voice') return <VoiceBubble {...bubbleProps} media={media} />;
  const openSnap = () => router.navigate(`/snap/${media.id}`);
  return <Bubble {...bubbleProps} icon={ImageIcon} onPress={isOwn ? undefined : openSnap} />;
}
