import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ExportFailureReason, ExportType } from '../../runtime/share/exportJob';

interface ExportFailureProps {
  type: ExportType;
  reason: ExportFailureReason;
  onExport: (type: ExportType) => void;
  onDismiss: () => void;
}

export function ExportFailure({ type, reason, onExport, onDismiss }: ExportFailureProps) {
  const { t } = useTranslation();
  if (type === 'image') {
    return (
      <Notice
        icon={ImageOff}
        tone="danger"
        message={t('share.imageFailed')}
        onDismiss={onDismiss}
      />
    );
  }

  const buttons = (
    <>
      <Button label={t('share.videoFailure.shareImage')} onPress={() => onExport('image')} />
      {reason !== 'unsupported' && (
        <Button variant="secondary" label={t('common.retry')} onPress={() => onExport('video')} />
      )}
    </>
  );
  return (
    <Sheet title={t('share.videoFailure.title')} footer={buttons} onClose={onDismiss}>
      <Text tone="muted">{t(`share.videoFailure.${reason}`)}</Text>
    </Sheet>
  );
}
