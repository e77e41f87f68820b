import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@device/calendar';
import { useTheme } from '@theme/theme';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSpinner {...props} />;
}

function getPickerOptions({ mode, value, minimumValue }: DateTimePickerProps) {
  return {
    mode,
    value: new Date(value),
    minimumDate: minimumValue === undefined ? undefined : new Date(minimumValue),
    timeZoneName: 'Africa/Lagos',
  };
}

/** Uses the imperative API: the library's component reopens its dialog when a callback changes. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const { mode, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange(_event, date) {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosSpinner(props: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="spinner"
      themeVariant={theme.name}
      accessibilityLabel={props.label}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
