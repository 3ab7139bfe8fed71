import type { DeviceCommand, DeviceState } from './messages';

const LINK_PATTERN = /twoglow:\/\/\S*/;

interface DeviceControlsProps {
  state: DeviceState;
  onCommand: (command: DeviceCommand) => void;
}

export function DeviceControls({ state, onCommand }: DeviceControlsProps) {
  function openLink(form: FormData): void {
    const url = LINK_PATTERN.exec(form.get('text') as string)?.[0];
    if (url) onCommand({ type: 'openLink', url });
  }

  return (
    <>
      {state.groups.map(({ title, buttons }, index) => (
        <fieldset key={index}>
          <legend>{title}</legend>
          {buttons.map(({ label, isSelected }) => (
            <button
              key={label}
              aria-pressed={isSelected}
              onClick={() => onCommand({ type: 'pressButton', label })}
            >
              {label}
            </button>
          ))}
        </fieldset>
      ))}
      <form action={openLink}>
        <fieldset>
          <legend>Launch</legend>
          <input
            name="text"
            aria-label="Link or invitation"
            placeholder="twoglow://pair#…"
            pattern=".*twoglow://.*"
            required
          />
          <button>Open link</button>
          <button type="button" onClick={() => onCommand({ type: 'restartApp' })}>
            Restart app
          </button>
        </fieldset>
      </form>
      {state.notifications.map(({ id, title, body }) => (
        <button
          key={id}
          className="notification"
          onClick={() => onCommand({ type: 'tapNotification', id })}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </>
  );
}
