import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Moment } from '../../domain/records';
import type { MomentFormValues } from '../../domain/storyTimeline';
import { useAreRecordsLoaded, useRecords } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { DeleteMomentSheet } from './DeleteMomentSheet';
import { EmptyStory } from './EmptyStory';
import { MomentSheet } from './MomentSheet';
import { Timeline } from './Timeline';
import { useEditedMoment } from './useEditedMoment';

function StoryHeader({ momentCount, onAdd }: { momentCount: number; onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={t('story.title')}
      subtitle={momentCount > 0 ? t('story.momentCount', { count: momentCount }) : undefined}
      trailing={<IconButton icon={Plus} variant="accent" label={t('story.add')} onPress={onAdd} />}
    />
  );
}

export function StoryScreen() {
  const { store } = useRuntime();
  const moments = useRecords('moment');
  const isLoaded = useAreRecordsLoaded();
  const { editedMoment, startEditing, stopEditing } = useEditedMoment();
  const [draft, setDraft] = useState<Partial<MomentFormValues> | null>(null);
  const [momentToDelete, setMomentToDelete] = useState<Moment | null>(null);
  const [savedMoment, setSavedMoment] = useState<Moment | null>(null);
  const startEmptyDraft = useCallback(() => setDraft({}), []);
  const isEmpty = moments.length === 0;

  function showSavedMoment(momentId: string): void {
    setSavedMoment(store.records.getRecord('moment', momentId));
  }

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        header={<StoryHeader momentCount={moments.length} onAdd={startEmptyDraft} />}
      >
        {isEmpty &&
          (isLoaded ? <EmptyStory onSelectSuggestion={setDraft} /> : <LoadingIndicator />)}
        {!isEmpty && (
          <Timeline
            moments={moments}
            savedMoment={savedMoment}
            onAdd={startEmptyDraft}
            onEdit={startEditing}
            onRequestDelete={setMomentToDelete}
          />
        )}
      </Screen>
      {draft && (
        <MomentSheet
          initialValues={draft}
          onSaved={showSavedMoment}
          onClose={() => setDraft(null)}
        />
      )}
      {editedMoment && (
        <MomentSheet
          key={editedMoment.id}
          moment={editedMoment}
          onSaved={showSavedMoment}
          onClose={stopEditing}
        />
      )}
      {momentToDelete && (
        <DeleteMomentSheet moment={momentToDelete} onClose={() => setMomentToDelete(null)} />
      )}
    </>
  );
}
