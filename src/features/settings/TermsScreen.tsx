import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { LegalPage } from './LegalPage';

const SECTIONS = [
  { id: 'free', icon: Heart },
  { id: 'premium', icon: Sparkles },
  { id: 'expiry', icon: UsersRound },
  { id: 'content', icon: PenLine },
  { id: 'backup', icon: Download },
  { id: 'availability', icon: CloudOff },
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  const sections = SECTIONS.map(({ id, icon }) => ({
    icon,
    title: t(`legal.terms.sections.${id}.title`),
    body: t(`legal.terms.sections.${id}.body`),
  }));
  return <LegalPage page="terms" sections={sections} />;
}
