import { Duration } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { BILLING_SCENARIOS } from '../fakes/fakeBilling';
import type { DevControls } from './devControls';
import type { DevSettings } from './devSettings';

export interface ControlButton {
  /** Unique among all groups. */
  label: string;
  isSelected?: boolean;
  runAction: () => unknown;
}

export interface ControlGroup<Button = ControlButton> {
  title: string;
  buttons: Button[];
}

/** Describes the controls, for the panel on a device and for the preview page. */
export function listControlGroups(controls: DevControls): ControlGroup[] {
  const state = controls.settings.getState();
  const clockOffset = Duration.fromMillis(state.clockOffsetMs).toFormat("d'd' h'h' m'm'");

  function createOption<Name extends keyof DevSettings>(
    label: string,
    name: Name,
    value: DevSettings[Name],
  ): ControlButton {
    return {
      label,
      isSelected: state[name] === value,
      runAction: () => controls.settings.setState({ [name]: value }),
    };
  }

  return [
    {
      title: 'Data',
      buttons: [
        { label: 'Sample story', runAction: () => controls.addSampleData({ data: 'full' }) },
        { label: '500 records', runAction: () => controls.addGeneratedRecords(500) },
        { label: 'Buy Premium', runAction: controls.purchasePremium },
        { label: 'Reset', runAction: controls.resetDevice },
      ],
    },
    {
      title: state.clockOffsetMs === 0 ? 'Clock' : `Clock +${clockOffset}`,
      buttons: [
        createOption('Real time', 'clockOffsetMs', 0),
        { label: '+20 min', runAction: () => controls.advanceClock(20 * MINUTE_MS) },
        { label: '+1 hour', runAction: () => controls.advanceClock(HOUR_MS) },
        { label: '+1 day', runAction: () => controls.advanceClock(DAY_MS) },
        { label: '+30 days', runAction: () => controls.advanceClock(30 * DAY_MS) },
      ],
    },
    {
      title: 'Network',
      buttons: [
        createOption('Online', 'isOffline', false),
        createOption('Offline', 'isOffline', true),
      ],
    },
    {
      title: 'Storage',
      buttons: [
        createOption('Writable', 'isStorageFull', false),
        createOption('Full', 'isStorageFull', true),
      ],
    },
    {
      title: 'Billing',
      buttons: BILLING_SCENARIOS.map((name) => createOption(name, 'billingScenario', name)),
    },
    {
      title: 'Text size',
      buttons: [
        createOption('System', 'fontScale', undefined),
        createOption('150%', 'fontScale', 1.5),
        createOption('200%', 'fontScale', 2),
      ],
    },
  ];
}
