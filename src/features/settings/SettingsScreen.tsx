import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { getThemeName } from '../../i18n/themeText';
import { selectCouple } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { UnpairRow } from '../pairing/UnpairRow';
import { PremiumRow } from '../premium/PremiumRow';
import { NotificationsDeniedNotice } from '../reminders/NotificationsDeniedNotice';
import { RemindersRow } from '../reminders/RemindersRow';
import { AppVersion } from './AppVersion';
import { CoupleSettings } from './CoupleSettings';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { LinkRow } from './LinkRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const couple = useAppStore(selectCouple);
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} navigation="back" />}
      contentStyle={styles.content}
    >
      <NotificationsDeniedNotice />
      {couple && <CoupleSettings couple={couple} />}
      <ListGroup title={t('settings.groups.device')}>
        <LinkRow
          icon={Palette}
          label={t('settings.theme')}
          value={getThemeName(theme, t)}
          href="/themes"
        />
        <LinkRow
          icon={Languages}
          label={t('settings.language.title')}
          value={LANGUAGE_NAMES[language]}
          href="/settings/language"
        />
        <RemindersRow />
        <LinkRow icon={LayoutGrid} label={t('widgets.gallery.title')} href="/widgets" />
        <PremiumRow />
      </ListGroup>
      <ListGroup title={t('settings.groups.data')}>
        <LinkRow icon={Download} label={t('settings.export')} href="/export" />
        <LinkRow icon={Upload} label={t('settings.import')} href="/import" />
        <LinkRow icon={ShieldCheck} label={t('legal.privacy.title')} href="/privacy" />
        <LinkRow icon={FileText} label={t('legal.terms.title')} href="/terms" />
      </ListGroup>
      <ListGroup>
        <UnpairRow />
        <DeleteAllDataRow />
      </ListGroup>
      <AppVersion />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
