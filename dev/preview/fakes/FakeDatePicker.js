const INPUT_STYLE = {
  minHeight: 48,
  padding: '0 14px',
  border: '1px solid #8793A3',
  borderRadius: 14,
  font: '16px Inter-Regular',
  colorScheme: 'light dark',
};

/** The browser's date input, shown inline like the iOS calendar. */
export const FakeDatePicker = ({ value, language, onChange, onDismiss }) => (
  <input
    type="date"
    aria-label="Date"
    lang={language}
    required
    // A year that is still being typed is below `min`, so it is not reported.
    min="1900-01-01"
    max="9999-12-31"
    defaultValue={value}
    style={INPUT_STYLE}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
  />
);
