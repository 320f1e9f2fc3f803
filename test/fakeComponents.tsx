import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps, PinMapProps } from '@/services/device/types';

/** `fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-25')` confirms a value. */
export function FakeDateTimePicker({ initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <TextInput testID="date-time-picker" value={initialValue} onChangeText={onConfirm} onBlur={onCancel} />
  );
}

export function FakePinMap({ pins, onPinPress }: PinMapProps) {
  return (
    <View testID="pin-map">
      {pins.map((pin) => (
        <Pressable key={pin.id} role="button" aria-label={pin.title} onPress={() => onPinPress(pin.id)} />
      ))}
    </View>
  );
}
