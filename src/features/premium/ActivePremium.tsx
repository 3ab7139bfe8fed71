import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CoupleAvatars } from '../../components/CoupleAvatars';
import { getLocalDate } from '../../domain/calendarDate';
import type { OwnGrant, PremiumSource } from '../../domain/entitlement';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useFormatter } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useNow } from '../../hooks/useTime';
import { selectOwnName, selectPartnerName } from '../../store/selectors';
import { StatusCard } from './StatusCard';

function OwnGrantCard({ grant }: { grant: OwnGrant }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();

  function getMessage(): string {
    if (grant.plan === 'lifetime') return t('premium.own.lifetime');
    const expiryDate = getLocalDate(DateTime.fromMillis(grant.expiresAt, { zone: now.zone }));
    const date = formatDate(expiryDate, 'dayMonth');
    const isTrial = grant.trialEnds !== null && now.toMillis() < grant.trialEnds;
    return isTrial ? t('premium.own.trial', { date }) : t('premium.own.monthly', { date });
  }

  return (
    <StatusCard
      icon={BadgeCheck}
      title={t('premium.own.title')}
      message={getMessage()}
      footnote={grant.plan === 'monthly' ? t('premium.own.manage') : undefined}
    />
  );
}

function PartnerGrantCard() {
  const { t } = useTranslation();
  const ownName = useAppStore(selectOwnName);
  const name = useAppStore(selectPartnerName);
  return (
    <StatusCard
      art={<CoupleAvatars ownName={ownName} partnerName={name} />}
      title={t('premium.status.partner')}
      message={name ? t('premium.partner.namedMessage', { name }) : t('premium.partner.message')}
    />
  );
}

export function ActivePremium({ source }: { source: PremiumSource }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { own } = useStore(useRuntime().store.premium);
  return (
    <>
      {source === 'own' && own ? <OwnGrantCard grant={own} /> : <PartnerGrantCard />}
      <Button label={t('common.continue')} onPress={goBack} />
    </>
  );
}
