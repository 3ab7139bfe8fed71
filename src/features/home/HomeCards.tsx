import { Entrance } from '../../components/Entrance';
import { selectCelebratedTarget } from '../../domain/homeHighlights';
import { useStartOfToday } from '../../hooks/useTime';
import { useUpcomingTargets } from '../../hooks/useUpcomingTargets';
import { ReminderPromptCard } from '../reminders/ReminderPromptCard';
import { AnniversaryCard } from './AnniversaryCard';
import { CelebrationCard } from './CelebrationCard';
import { HomeTiles } from './HomeTiles';
import { openCountdown } from './openCountdown';

export function HomeCards() {
  const targets = useUpcomingTargets();
  const celebratedTarget = selectCelebratedTarget(targets, useStartOfToday());
  const anniversary = targets.find((target) => target.kind === 'anniversary');
  return (
    <>
      {celebratedTarget && (
        <Entrance>
          <CelebrationCard target={celebratedTarget} />
        </Entrance>
      )}
      {anniversary && anniversary !== celebratedTarget && (
        <Entrance index={1}>
          <AnniversaryCard
            target={anniversary}
            isFeatured={celebratedTarget === null}
            onPress={() => openCountdown(anniversary)}
          />
        </Entrance>
      )}
      <Entrance index={2}>
        <HomeTiles targets={targets} />
      </Entrance>
      <ReminderPromptCard />
    </>
  );
}
