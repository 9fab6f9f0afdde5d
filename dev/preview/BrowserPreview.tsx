import './preview.css';
import { App } from '@/app/App';
import type { Services } from '@/lib/services';
import { DevPanel } from './DevPanel';

/** preview.css shows the frame and the panel in a wide window. At phone width, `?dev` opens the panel. */
export const BrowserPreview = ({ services }: { services: Services }) => (
  <div id="preview" data-panel-requested={new URLSearchParams(location.search).has('dev')}>
    <main id="phone">
      <App services={services} />
    </main>
    <DevPanel httpClient={services.httpClient} />
  </div>
);
