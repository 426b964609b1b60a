import { useSyncExternalStore } from 'react';
import { getControls, subscribeToControls } from '../previewControls';

export const useControls = () =>
  useSyncExternalStore(subscribeToControls, getControls);

export const Checkbox = ({ label, isChecked, onChange }) => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={Boolean(isChecked)}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

/** `options` maps each value to its label. */
export const Select = ({ label, value, options, onChange }) => (
  <label>
    {label}
    <select value={value} onChange={event => onChange(event.target.value)}>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);
