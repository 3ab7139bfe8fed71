import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateRow } from '../../components/calendar/DateRow';
import { EmojiField } from '../../components/emoji/EmojiField';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import type { MomentFormValues } from '../../domain/storyTimeline';
import { MAX_TITLE_LENGTH } from '../../domain/text';

export const MOMENT_EMOJI = ['❤️', '☕', '✈️', '🏡', '🎉'] as const;

export function MomentFields({ control }: { control: Control<MomentFormValues> }) {
  const { t } = useTranslation();
  const { field: emoji } = useController({ control, name: 'emoji' });
  const { field: date } = useController({ control, name: 'date' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('story.form.title')}
        placeholder={t('story.form.titlePlaceholder')}
        maxCharacters={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <EmojiField value={emoji.value} onChange={emoji.onChange} suggestions={MOMENT_EMOJI} />
      <ListGroup>
        <DateRow label={t('story.form.date')} value={date.value} onChange={date.onChange} />
      </ListGroup>
    </>
  );
}
