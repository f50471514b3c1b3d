import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '@vanity/app/device';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function toNativeProps({ value, minimum, maximum }: DateTimePickerProps) {
  return { value: new Date(value), minimumDate: new Date(minimum), maximumDate: new Date(maximum) };
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidPicker(props: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const { onChange, onClose } = props;
    function openTimeDialog(day: Date) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onDismiss: onClose,
        onValueChange: (_event, time) => {
          onChange(time.toISOString());
          onClose();
        },
      });
    }
    DateTimePickerAndroid.open({
      ...toNativeProps(props),
      mode: 'date',
      onDismiss: onClose,
      onValueChange: (_event, day) => openTimeDialog(day),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...toNativeProps(props)}
      mode="datetime"
      display="inline"
      locale={props.locale}
      accessibilityLabel={props.label}
      onValueChange={(_event, time) => props.onChange(time.toISOString())}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
