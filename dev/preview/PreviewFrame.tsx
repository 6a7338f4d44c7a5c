import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { LANGUAGES } from '../../src/domain/language';
import { BILLING_MODES } from '../billing.fake';
import { SCENARIO_NAMES } from '../scenarios';
import { OUTPUT_ELEMENT_ID } from './previewControls';
import { parsePreviewOptions } from './previewOptions';
import { clearLocalStorage } from './previewStorage';

interface ParameterSelectProps {
  label: string;
  name: string;
  /** Describes the state without the parameter. */
  defaultLabel: string;
  choices: readonly string[];
  onChange: () => void;
}

/** Edits one parameter of the page's URL. */
function ParameterSelect({ label, name, defaultLabel, choices, onChange }: ParameterSelectProps) {
  function setParameter(value: string): void {
    const url = new URL(location.href);
    if (value) url.searchParams.set(name, value);
    else url.searchParams.delete(name);
    history.replaceState(null, '', url);
    onChange();
  }

  return (
    <label>
      {label}
      <select
        defaultValue={new URLSearchParams(location.search).get(name) ?? ''}
        onChange={event => setParameter(event.target.value)}
      >
        <option value="">{defaultLabel}</option>
        {choices.map(choice => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

function getAppUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('insets', 'phone');
  return url.href;
}

/**
 * Shows the app at phone size beside a control panel. The app runs in an iframe because
 * react-native-web measures the whole window and lays modals over it.
 */
export function PreviewFrame(): ReactElement {
  const [appUrl] = useState(getAppUrl);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const getBilling = () => iframeRef.current?.contentWindow?.gramwisePreview.billing;
  const restartApp = () => iframeRef.current?.contentWindow?.location.replace(getAppUrl());

  function applyBillingOptions(): void {
    const { billingMode, billingDelayMs } = parsePreviewOptions(location.search);
    Object.assign(getBilling()?.state ?? {}, { mode: billingMode, delayMs: billingDelayMs });
  }

  function reinstallApp(): void {
    clearLocalStorage();
    restartApp();
  }

  return (
    <div className="frame">
      <iframe ref={iframeRef} title="Gramwise" src={appUrl} />
      <aside>
        <h1>Gramwise preview</h1>
        <ParameterSelect
          label="Scenario"
          name="scenario"
          defaultLabel="none (keeps your data)"
          choices={SCENARIO_NAMES}
          onChange={restartApp}
        />
        <ParameterSelect
          label="Device language"
          name="language"
          defaultLabel="as the browser"
          choices={LANGUAGES}
          onChange={restartApp}
        />
        <ParameterSelect
          label="Fake billing"
          name="billing"
          defaultLabel="succeed"
          choices={BILLING_MODES.filter(mode => mode !== 'succeed')}
          onChange={applyBillingOptions}
        />
        <ParameterSelect
          label="Billing delay in ms"
          name="billingDelayMs"
          defaultLabel="0"
          choices={['1000', '5000']}
          onChange={applyBillingOptions}
        />
        <div className="actions">
          <button onClick={() => getBilling()?.approvePendingPurchase()}>Approve pending</button>
          <button onClick={() => getBilling()?.refundSubscription()}>Refund</button>
          <button onClick={restartApp}>Restart</button>
          <button onClick={reinstallApp}>Reinstall</button>
        </div>
        <output id={OUTPUT_ELEMENT_ID}>Shared and spoken text appears here.</output>
      </aside>
    </div>
  );
}
