import { useSyncExternalStore } from 'react';
import { getControls, subscribeToControls } from '../previewControls';

export const useControls = () =>
  useSyncExternalStore(subscribeToControls, getControls);

export const Checkbox = ({ label, isChecked, onChange }) => (
  <label>
    {label}
    <input
      type="checkbox"
      role="switch"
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

/** `options` maps each value to its label. */
export const SegmentedControl = ({ label, value, options, onChange }) => (
  <div role="group" aria-label={label} className="field">
    {label}
    <div className="segments">
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <button
          key={optionValue}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  </div>
);
