import { useTranslation } from 'react-i18next';
import { Bubble } from '../../../components/feed/Bubble';
import { getAgeStatus, getPendingStatus } from '../../../components/feed/statuses';
import { FlowerHead } from '../../../components/flowers/FlowerHead';
import { MINUTE_MS } from '../../../domain/durations';
import type { Flower } from '../../../domain/records';
import { useIsOwnDevice, useIsRecordPending } from '../../../hooks/usePartner';
import { useNow } from '../../../hooks/useTime';

export function FlowerBubble({ flower, onPress }: { flower: Flower; onPress: () => void }) {
  const { t } = useTranslation();
  const { from, type, note, sentAt } = flower.data;
  const ageMs = useNow().toMillis() - sentAt;
  const isOwn = useIsOwnDevice(from);
  const isPending = useIsRecordPending(flower.id);
  const status = isPending && isOwn ? getPendingStatus(t) : getAgeStatus(isOwn, ageMs, t);
  const statusText = t('partner.flowers.bubbleStatus', {
    flower: t(`partner.flowers.types.${type}`),
    status: status.text,
  });
  return (
    <Bubble
      isOwn={isOwn}
      isAccented={false}
      leading={<FlowerHead type={type} size={44} shouldBloom={ageMs < MINUTE_MS} />}
      text={note || t('partner.flowers.withoutNote')}
      status={{ ...status, text: statusText }}
      onPress={onPress}
    />
  );
}
