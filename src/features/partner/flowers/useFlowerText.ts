import { useTranslation } from 'react-i18next';
import type { Flower } from '../../../domain/records';
import { useIsOwnDevice, usePartnerName } from '../../../hooks/usePartner';
import { useSentDate } from '../useSentDate';

type FlowerText = Record<'flower' | 'note' | 'sender' | 'date', string>;

export function useFlowerText({ data }: Flower): FlowerText {
  const { t } = useTranslation();
  const name = usePartnerName();
  const isOwn = useIsOwnDevice(data.from);
  return {
    flower: t(`partner.flowers.types.${data.type}`),
    note: data.note || t('partner.flowers.withoutNote'),
    sender: isOwn ? t('partner.flowers.sentByYou') : t('partner.flowers.sentByPartner', { name }),
    date: useSentDate(data.sentAt),
  };
}
