import { useEffect, useRef, useState } from 'react';
import { DeviceControls } from './DeviceControls';
import type { DeviceCommand, DeviceState } from './messages';

export function DeviceFrame({ name, port }: { name: string; port: number }) {
  const origin = `http://${location.hostname}:${port}`;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState<DeviceState | null>(null);

  useEffect(() => {
    function receiveState(event: MessageEvent<DeviceState | undefined>): void {
      // Browser extensions post messages of their own from the frame.
      if (event.origin === origin && event.data?.groups) setState(event.data);
    }
    window.addEventListener('message', receiveState);
    return () => window.removeEventListener('message', receiveState);
  }, [origin]);

  function sendCommand(command: DeviceCommand): void {
    frameRef.current?.contentWindow?.postMessage(command, origin);
  }

  return (
    <section className="device" aria-label={name}>
      <div className="controls">
        <h2>{name}</h2>
        {state ? (
          <DeviceControls state={state} onCommand={sendCommand} />
        ) : (
          <p role="status">Metro is bundling the app. The first bundle can take a few minutes.</p>
        )}
      </div>
      <div className="bezel">
        <iframe
          ref={frameRef}
          title={name}
          src={origin}
          allow="autoplay; camera; clipboard-read; clipboard-write; microphone"
        />
      </div>
    </section>
  );
}
