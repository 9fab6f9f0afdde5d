import type { AxiosInstance } from 'axios';
import { addDays } from 'date-fns/addDays';
import { SAMPLE_SCREENSHOTS } from '../samples/sampleScreenshots';
import { BILLING_OUTCOMES, setDevSettings, useDevSettings, type DevSettings } from '../standIns/devSettings';
import { approvePendingPurchase, expireSubscription } from '../standIns/fakeBilling';
import {
  controlKroger,
  loadDemoHistory,
  openKrogerCart,
  resetPreview,
  shareChosenImage,
  shareSample,
} from './panelActions';
import { PanelButton, PanelCheckbox, PanelSection } from './PanelControls';

export function DevPanel({ httpClient }: { httpClient: AxiosInstance }) {
  const { billingOutcome, clockOffsetDays, subscription, pendingPlan } = useDevSettings();
  const moveClock = (dayCount: number) => setDevSettings({ clockOffsetDays: clockOffsetDays + dayCount });
  return (
    <details id="dev-panel" open>
      <summary>Dev panel</summary>
      <p>Drop or paste a delivery screenshot anywhere on this page to share it with the app.</p>
      <PanelSection title="Share a screenshot">
        {SAMPLE_SCREENSHOTS.map(({ id, label, url }) => (
          <PanelButton key={id} label={label} onClick={() => shareSample(url)} />
        ))}
        <PanelButton label="Any image…" onClick={shareChosenImage} />
      </PanelSection>
      <PanelSection title="Phone">
        <PanelCheckbox label="Offline" name="isOffline" />
        <PanelCheckbox label="Deny photo access" name="isPhotoAccessDenied" />
      </PanelSection>
      <PanelSection title={`Clock: ${addDays(new Date(), clockOffsetDays).toDateString()}`}>
        <PanelButton label="−1 day" onClick={() => moveClock(-1)} />
        <PanelButton label="+1 day" onClick={() => moveClock(1)} />
        <PanelButton label="+31 days" onClick={() => moveClock(31)} />
        <PanelButton label="Today" onClick={() => moveClock(-clockOffsetDays)} />
      </PanelSection>
      <PanelSection title="Billing">
        <label>
          Outcome
          <select
            value={billingOutcome}
            onChange={({ target }) =>
              setDevSettings({ billingOutcome: target.value as DevSettings['billingOutcome'] })
            }
          >
            {BILLING_OUTCOMES.map((outcome) => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
        <PanelButton
          label="Approve pending purchase"
          disabled={!pendingPlan}
          onClick={approvePendingPurchase}
        />
        <PanelButton label="Expire membership" disabled={!subscription} onClick={expireSubscription} />
      </PanelSection>
      <PanelSection title="Test store">
        <PanelButton
          label="Expire access token"
          onClick={() => controlKroger(httpClient, 'expire-access-tokens')}
        />
        <PanelButton
          label="Expire store session"
          onClick={() => controlKroger(httpClient, 'revoke-sessions')}
        />
        <PanelButton label="View its cart" onClick={() => openKrogerCart(httpClient)} />
      </PanelSection>
      <PanelSection title="Replace the app's data">
        <PanelButton label="Load a year of demo history" onClick={() => loadDemoHistory(httpClient)} />
        <PanelButton label="Reset to a fresh install" onClick={resetPreview} />
      </PanelSection>
    </details>
  );
}
