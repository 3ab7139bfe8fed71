import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Bubble } from '../../../components/feed/Bubble';
import { playHaptic } from '../../../components/haptics';
import type { FeedItem } from '../../../domain/feed';
import { getNudgeVariant } from '../../../domain/nudges';
import type { Nudge } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { useIsOwnDevice } from '../../../hooks/usePartner';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatRepetition } from '../../../i18n/activityText';
import { RecordNotFoundError } from '../../../store/storeErrors';
import { UnsentActions } from './UnsentActions';
import { useNudgeStatus } from './useNudgeStatus';

const ICON_BY_VARIANT = { tap: Heart, heartRain: CloudRain, note: undefined };

interface NudgeBubbleProps extends Pick<FeedItem, 'recordIds' | 'isUnsent'> {
  nudge: Nudge;
}

export function NudgeBubble({ nudge, recordIds, isUnsent }: NudgeBubbleProps) {
  const { t } = useTranslation();
  const { partner } = useRuntime();
  const isOwn = useIsOwnDevice(nudge.data.from);
  const status = useNudgeStatus(nudge, isUnsent);
  const keepNote = useAction(partner.keepNote, {
    onSuccess: () => playHaptic('success'),
    getErrorMessage: (error) =>
      error instanceof RecordNotFoundError ? t('partner.feed.keepTooLate') : undefined,
  });
  const variant = getNudgeVariant(nudge.data);
  const text = variant === 'note' ? nudge.data.text : t(`partner.feed.${variant}`);
  const canKeep = variant === 'note' && !isOwn && !nudge.data.kept;
  const keepAction = { label: t('partner.feed.keep'), onPress: () => keepNote.run(nudge.id) };

  return (
    <>
      <Bubble
        isOwn={isOwn}
        isAccented={isOwn && !isUnsent}
        icon={ICON_BY_VARIANT[variant]}
        text={formatRepetition(text, recordIds.length, t)}
        status={status}
        keepAction={canKeep ? keepAction : undefined}
      />
      {isUnsent && <UnsentActions nudgeIds={recordIds} />}
    </>
  );
}
