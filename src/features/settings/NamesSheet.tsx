import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { namesFormSchema } from '../../domain/coupleForms';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { saveNames, type Names } from '../../store/coupleActions';
import { OWN_NAME_FIELD_PROPS, PARTNER_NAME_FIELD_PROPS } from '../onboarding/nameFieldProps';

export function NamesSheet({ names, onClose }: { names: Names; onClose: () => void }) {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { control, handleSubmit, setFocus, formState } = useForm<Names>({
    resolver: zodResolver(namesFormSchema),
    defaultValues: names,
  });
  const saveForm = useAction(
    (values: Names) => saveNames(store, values, services.clock.getTimeZone()),
    { onSuccess: onClose },
  );
  return (
    <Sheet
      title={t('settings.names.label')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveForm.isPending}
          onPress={() => void handleSubmit(saveForm.run)()}
        />
      }
    >
      <FormTextField
        {...OWN_NAME_FIELD_PROPS}
        control={control}
        label={t('onboarding.ownName')}
        onSubmitEditing={() => setFocus('partnerName')}
      />
      <FormTextField
        {...PARTNER_NAME_FIELD_PROPS}
        control={control}
        label={t('onboarding.partnerName')}
      />
      <Text variant="caption" tone="muted">
        {t('settings.names.hint')}
      </Text>
    </Sheet>
  );
}
