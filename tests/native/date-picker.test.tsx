import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { DayInput, TimeInput } from '@/components/ui/typed-inputs';
import { i18n } from '@shared/i18n';

// Only the native side is replaced: the library's own JavaScript runs.
jest.unmock('@react-native-community/datetimepicker');
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  get default() {
    return mockDialog;
  },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  __esModule: true,
  get default() {
    return mockDialog;
  },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
}));

/** Opens the picker, picks `instant`, and gives what the native side was opened with. */
function pick(button, instant, action) {
  const timestamp = Date.parse(instant);
  mockDialog.open.mockResolvedValue({ action, timestamp, utcOffset: 0 });
  fireEvent.press(screen.getByRole('button', { name: button }));
  if (Platform.OS === 'android') {
    const [{ value, timeZoneName }] = mockDialog.open.mock.lastCall;
    return { at: new Date(value).toISOString(), timeZoneName };
  }
  const { date, timeZoneName, onChange } = screen.UNSAFE_getByType('RNDateTimePicker').props;
  onChange({ nativeEvent: { timestamp, utcOffset: 0 } });
  return { at: new Date(date).toISOString(), timeZoneName };
}

function show(Box, value) {
  const onChangeText = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Box label="Quando" value={value} onChangeText={onChangeText} />
    </I18nextProvider>,
  );
  return onChangeText;
}

test("the calendar opens on the typed day and writes the picked one, whatever the phone's zone", async () => {
  const onChangeText = show(DayInput, '10/01/2027');
  expect(pick('Abrir calendário', '2027-02-01T00:00:00Z', 'dateSetAction')).toEqual({
    at: '2027-01-10T12:00:00.000Z',
    timeZoneName: 'UTC',
  });
  await waitFor(() => expect(onChangeText).toHaveBeenCalledWith('01/02/2027'));
});

test('the clock opens on the typed time and writes the picked one', async () => {
  const onChangeText = show(TimeInput, '14h30');
  expect(pick('Abrir relógio', '2000-01-01T07:05:00Z', 'timeSetAction').at).toBe('2000-01-01T14:30:00.000Z');
  await waitFor(() => expect(onChangeText).toHaveBeenCalledWith('07:05'));
});
