import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/Platform/DatePicker';

test("shows an inline calendar on the value, in the phone's time zone", () => {
  render(<DatePicker value="2027-03-01" language="fr" />);

  expect(screen.root.props).toMatchObject({
    displayIOS: 'inline',
    locale: 'fr',
    date: new Date(2027, 2, 1).getTime(),
  });
});

test('reports the chosen day', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2027-03-01" language="fr" onChange={onChange} />);

  fireEvent(screen.root, 'change', {
    nativeEvent: { timestamp: new Date(2027, 9, 31).getTime() },
  });

  expect(onChange).toHaveBeenCalledWith('2027-10-31');
});
