import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import type { Ephemeral } from '../../domain/records';
import { useIsOwnDevice } from '../../hooks/usePartner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { Photo } from './Photo';
import { useMediaContent } from './useMediaContent';
import { PlayerRow } from './voice/PlayerRow';

function AbsentMedia({ icon: Icon, message }: { icon: LucideIcon; message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors.control }]}>
        <Icon size={iconSize.lg} color={colors.accent} />
      </View>
      <Text variant="callout" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

function ReceivedMedia({ media: { id, data } }: { media: Ephemeral }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toggleVoiceNote } = useRuntime().media;
  const { content, failure } = useMediaContent(id);

  if (failure) {
    const icon = data.kind === 'photo' ? ImageOff : MicOff;
    return <AbsentMedia icon={icon} message={t(`media.failures.${failure}`)} />;
  }
  if (data.kind === 'voice') {
    return <PlayerRow sourceId={id} voiceNote={data} onToggle={() => toggleVoiceNote(id)} />;
  }
  return (
    <SpringPressable
      aria-label={t('media.snap.open')}
      onPress={() => router.navigate(`/snap/${id}`)}
      style={[styles.thumbnail, { backgroundColor: colors.control }]}
    >
      {content ? (
        <Photo content={content} label={t('media.snap.name')} fit="cover" style={styles.fill} />
      ) : (
        <LoadingIndicator />
      )}
    </SpringPressable>
  );
}

/** The body of a card on the Kept screen. Only the recipient's device holds the file. */
export function KeptMedia({ media }: { media: Ephemeral }) {
  const { t } = useTranslation();
  const { kind, from } = media.data;
  const isOwn = useIsOwnDevice(from);
  if (!isOwn) return <ReceivedMedia media={media} />;
  const icon = kind === 'photo' ? ImageIcon : Mic;
  return <AbsentMedia icon={icon} message={t(`media.keptByPartner.${kind}`)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { padding: spacing.md, borderRadius: radius.md },
  fill: { flex: 1 },
  thumbnail: { aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
