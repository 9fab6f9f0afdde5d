import { useState, type PropsWithChildren } from 'react';
import { setDevSettings, useDevSettings } from '../standIns/devSettings';

export const PanelSection = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <fieldset>
    <legend>{title}</legend>
    {children}
  </fieldset>
);

export function PanelButton({
  label,
  onClick,
  disabled,
}: {
  label: string;
  onClick(): unknown;
  disabled?: boolean;
}) {
  const [errorMessage, setErrorMessage] = useState('');
  const runAction = () =>
    Promise.resolve(onClick()).then(
      () => setErrorMessage(''),
      (error: Error) => setErrorMessage(error.message),
    );
  return (
    <button type="button" disabled={disabled} onClick={runAction}>
      {label}
      {errorMessage && <strong role="alert"> Failed: {errorMessage}</strong>}
    </button>
  );
}

export function PanelCheckbox({ label, name }: { label: string; name: 'isOffline' | 'isPhotoAccessDenied' }) {
  const isChecked = useDevSettings((settings) => settings[name]);
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => setDevSettings({ [name]: !isChecked })} />
      {label}
    </label>
  );
}
