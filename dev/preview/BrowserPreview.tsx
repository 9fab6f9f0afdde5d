import { createHttpClient } from '@/lib/api/httpClient';
import './preview.css';
import { App } from '@/app/App';
import type { Services } from '@/lib/services';
import { DevPanel } from './DevPanel';

/** preview.css shows the frame and the panel in a wide window. At phone width, `?dev` opens the panel. */
export const BrowserPreview = ({ services, apiUrl }: { services: Services; apiUrl: string }) => (
  <div id="preview" data-panel-requested={new URLSearchParams(location.search).has('dev')}>
    <main id="phone">
      <App services={services} />
    </main>
    <DevPanel httpClient={createHttpClient(apiUrl)} />
  </div>
);
