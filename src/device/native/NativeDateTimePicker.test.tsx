import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);
const props = { label: 'Date', value: 1000, onChange: jest.fn(), onClose: jest.fn() };

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativeDateTimePicker mode="date" {...props} />);
  });

  it('opens the dialog in Lagos time', () => {
    expect(dialog.open.mock.lastCall?.[0]).toMatchObject({
      mode: 'date',
      value: new Date(1000),
      timeZoneName: 'Africa/Lagos',
    });
  });

  it("keeps the user's selection when the parent renders again", () => {
    screen.rerender(<NativeDateTimePicker mode="date" {...props} onChange={jest.fn()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports a confirmed value and closes', () => {
    const event = { nativeEvent: { timestamp: 2000, utcOffset: 60 } };

    dialog.open.mock.lastCall?.[0].onValueChange?.(event, new Date(2000));

    expect(props.onChange).toHaveBeenCalledWith(2000);
    expect(props.onClose).toHaveBeenCalled();
  });

  it('dismisses the dialog when it unmounts', () => {
    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});
