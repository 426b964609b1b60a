import { renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { DatePicker } from '../../src/Platform/DatePicker';

const { RNCDatePicker: dialog } = NativeModules;

const Picker = props => (
  <DatePicker
    value="2027-03-01"
    language="fr"
    onChange={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);

test("opens the dialog on the value, in the phone's time zone", async () => {
  await renderAsync(<Picker />);

  expect(dialog.open.mock.lastCall[0].value).toBe(
    new Date(2027, 2, 1).getTime(),
  );
});

test('reports the chosen day', async () => {
  const onChange = jest.fn();
  dialog.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: new Date(2027, 9, 31).getTime(),
  });

  await renderAsync(<Picker onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith('2027-10-31');
});

test('reports a dismissal', async () => {
  const onDismiss = jest.fn();
  dialog.open.mockResolvedValue({ action: 'dismissedAction' });

  await renderAsync(<Picker onDismiss={onDismiss} />);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reset the open dialog on a re-render', async () => {
  await renderAsync(<Picker />);

  await screen.rerenderAsync(<Picker />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});
