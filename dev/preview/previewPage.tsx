import { createRoot } from 'react-dom/client';
import { DeviceFrame } from './DeviceFrame';
import { METRO_PORT, METRO_PROXY_PORT } from './ports';
import './previewPage.css';

createRoot(document.body).render(
  <>
    <header>
      <h1>Twoglow</h1>
      <p>Two separate phones. Create a code on one’s Partner tab, and enter it on the other.</p>
    </header>
    <main>
      <DeviceFrame name="Phone A" port={METRO_PORT} />
      <DeviceFrame name="Phone B" port={METRO_PROXY_PORT} />
    </main>
  </>,
);
