import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { isWidgetLocked, type WidgetName } from '../../domain/widgets';
import { useAction } from '../../hooks/useAction';
import { useIsPremium } from '../../hooks/usePremium';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { Widgets } from '../../services/Widgets';
import { openPremium } from '../premium/openPremium';

interface PinButtonProps {
  name: WidgetName;
  requestPin: NonNullable<Widgets['requestPin']>;
}

function PinButton({ name, requestPin }: PinButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const pinWidget = useAction(() => requestPin(name), {
    onSuccess(isSupported) {
      if (!isSupported) showToast(t('widgets.gallery.addUnavailable'), 'error');
    },
  });
  return (
    <IconButton
      icon={Plus}
      variant="accent"
      label={t('widgets.gallery.add', { name: t(`widgets.picker.${name}.name`) })}
      onPress={pinWidget.run}
    />
  );
}

/** Opens Premium for a locked widget. Otherwise it pins the widget, if `requestPin` exists. */
export function WidgetAction({ name }: { name: WidgetName }) {
  const { t } = useTranslation();
  const { requestPin } = useRuntime().services.widgets;
  const isPremium = useIsPremium();
  if (isWidgetLocked(name, isPremium)) {
    return (
      <Button
        icon={Lock}
        variant="secondary"
        size="compact"
        label={t('common.premium')}
        onPress={openPremium}
      />
    );
  }
  return requestPin && <PinButton name={name} requestPin={requestPin} />;
}
