import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { formatCoupleNames } from '../../i18n/coupleNames';
import type { ExportType } from '../../runtime/share/exportJob';
import { selectOwnName, selectPartnerName } from '../../store/selectors';
import { CardOptions, type CardOptionValues } from './CardOptions';
import { CardPreview } from './CardPreview';
import { DAYS_TOGETHER } from './cardSubjects';
import { ExportActions } from './ExportActions';
import { SubjectChips } from './SubjectChips';
import { useCard } from './useCard';
import { useCardExporter } from './useCardExporter';
import { useCardSubjects } from './useCardSubjects';

interface Selection extends CardOptionValues {
  subjectId?: string;
}

export function ShareScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const subjects = useCardSubjects(id);
  const names = formatCoupleNames(useAppStore(selectOwnName), useAppStore(selectPartnerName), t);
  const exporter = useCardExporter();
  const [selection, setSelection] = useState<Selection>({ format: 'story', showsNames: true });
  const { subjectId = id, format, showsNames } = selection;
  const subject = subjects.find((candidate) => candidate.id === subjectId) ?? DAYS_TOGETHER;
  const card = useCard(subject, format, showsNames ? names : '');

  function changeSelection(changes: Partial<Selection>): void {
    exporter.resetExport();
    setSelection({ ...selection, ...changes });
  }

  function startExport(type: ExportType): void {
    if (type === 'video') changeSelection({ format: 'story' });
    exporter.startExport(type);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('share.title')} navigation="close" />}
      footer={<ExportActions exporter={exporter} onExport={startExport} />}
    >
      <SubjectChips
        subjects={subjects}
        selectedId={subject.id}
        onSelect={(selectedId) => changeSelection({ subjectId: selectedId })}
      />
      {card && <CardPreview card={card} exporter={exporter} />}
      <CardOptions values={selection} hasNames={names !== ''} onChange={changeSelection} />
    </Screen>
  );
}
