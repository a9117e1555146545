import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../../components/ui/DateTimeField';

/** The props that reach the library: an inline component on iOS, the imperative dialog on Android. */
function openPicker(props) {
    render(<DateTimeField label="Field" onChange={() => {}} {...props} />);
    if (Platform.OS === 'ios') {
        return screen.UNSAFE_getByType(DateTimePicker).props;
    }
    fireEvent.press(screen.getByRole('button'));
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens on the stored local date', () => {
    const picker = openPicker({ mode: 'date', value: '2027-06-01', minimum: '2027-03-01' });
    expect(picker).toMatchObject({ mode: 'date', value: new Date(2027, 5, 1), minimumDate: new Date(2027, 2, 1) });
});

test.each([
    ['date', '2027-05-01', '2027-06-01'],
    ['time', '19:00', '23:30'],
])('a picked %s is reported as a local value', (mode, value, expected) => {
    const onChange = jest.fn();
    openPicker({ mode, value, onChange }).onValueChange({ nativeEvent: {} }, new Date(2027, 5, 1, 23, 30));
    expect(onChange).toHaveBeenCalledWith(expected);
});
