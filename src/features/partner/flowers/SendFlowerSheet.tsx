import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FlowerHead } from '../../../components/flowers/FlowerHead';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { flowerFieldsSchema, FREE_FLOWER_TYPE } from '../../../domain/flowers';
import { FLOWER_TYPES, type FlowerType } from '../../../domain/recordData';
import { MAX_NOTE_LENGTH } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useIsPremium } from '../../../hooks/usePremium';
import { useRuntime } from '../../../hooks/useRuntime';
import { openPremium } from '../../premium/openPremium';
import { OptionGrid, OptionTile } from '../OptionTile';

export function SendFlowerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { partner } = useRuntime();
  const isPremium = useIsPremium();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(flowerFieldsSchema),
    defaultValues: { type: FREE_FLOWER_TYPE, note: '' },
    mode: 'onChange',
  });
  const { value: selectedType, onChange: selectType } = useController({
    control,
    name: 'type',
  }).field;
  const sendFlower = useAction(partner.sendFlower, { onSuccess: onClose });
  const submitForm = handleSubmit((fields) => sendFlower.run(fields));

  function renderOption(type: FlowerType) {
    const isLocked = !isPremium && type !== FREE_FLOWER_TYPE;
    return (
      <OptionTile
        key={type}
        label={t(`partner.flowers.types.${type}`)}
        isSelected={type === selectedType}
        isLocked={isLocked}
        onPress={isLocked ? openPremium : () => selectType(type)}
      >
        <FlowerHead type={type} size={64} shouldBloom={type === selectedType} />
      </OptionTile>
    );
  }

  return (
    <Sheet
      title={t('partner.flowers.send')}
      hasUnsavedInput={formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <Button
          label={t('partner.flowers.submit')}
          isLoading={sendFlower.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <OptionGrid label={t('partner.flowers.typeLabel')}>
        {FLOWER_TYPES.map(renderOption)}
      </OptionGrid>
      <FormTextField
        control={control}
        name="note"
        label={t('partner.flowers.noteLabel')}
        placeholder={t('partner.flowers.notePlaceholder')}
        maxCharacters={MAX_NOTE_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
    </Sheet>
  );
}
