import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { Theme } from '../../theme/themes';
import { openPremium } from '../premium/openPremium';
import { useThemeStatus } from './useThemeStatus';

function returnToHome(): void {
  router.dismissTo('/');
}

export function ApplyThemeButton({ theme }: { theme: Theme }) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const status = useThemeStatus(theme);
  const applyTheme = useAction(() => store.updateSettings({ themeId: theme.id }), {
    onSuccess: returnToHome,
  });

  switch (status) {
    case 'locked':
      return <Button icon={Lock} label={t('themes.unlock')} onPress={openPremium} />;
    case 'available':
      return <Button label={t('themes.apply')} onPress={() => applyTheme.run()} />;
    case 'active':
      return (
        <Button
          variant="secondary"
          icon={Check}
          label={t('themes.active')}
          onPress={returnToHome}
        />
      );
  }
}
