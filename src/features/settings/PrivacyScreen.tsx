import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { LegalPage } from './LegalPage';

const SECTIONS = [
  { id: 'solo', icon: Smartphone },
  { id: 'paired', icon: Lock },
  { id: 'code', icon: KeyRound },
  { id: 'server', icon: Eye },
  { id: 'expiry', icon: Timer },
  { id: 'deletion', icon: Trash },
  { id: 'export', icon: Download },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = SECTIONS.map(({ id, icon }) => ({
    icon,
    title: t(`legal.privacy.sections.${id}.title`),
    body: t(`legal.privacy.sections.${id}.body`),
  }));
  return <LegalPage page="privacy" sections={sections} />;
}
