import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countDaysAway } from '../../domain/calendarDate';
import type { PlanTarget } from '../../domain/countdownTargets';
import { useAppStore } from '../../hooks/useAppStore';
import { useStartOfToday } from '../../hooks/useTime';
import { isPlanOwner } from '../../store/planActions';
import { AddToStoryRow } from '../plans/AddToStoryRow';
import { SharingGroup } from '../plans/SharingGroup';

interface PlanControlsProps {
  target: PlanTarget;
  onSwitchSharing: () => void;
  onDelete: () => void;
}

export function PlanControls({
  target: { plan, date },
  onSwitchSharing,
  onDelete,
}: PlanControlsProps) {
  const { t } = useTranslation();
  const isOwner = useAppStore((store) => isPlanOwner(store, plan));
  const isPast = countDaysAway(date, useStartOfToday()) < 0;
  const { kind, shared } = plan.data;
  return (
    <>
      {isPast && (
        <ListGroup>
          <AddToStoryRow plan={plan} />
        </ListGroup>
      )}
      {isOwner && <SharingGroup isShared={shared} onChange={onSwitchSharing} />}
      <ListGroup>
        <ListRow
          icon={Trash2}
          label={t(`countdown.delete.${kind}`)}
          isDestructive
          onPress={onDelete}
        />
      </ListGroup>
    </>
  );
}
