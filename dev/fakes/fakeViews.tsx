import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { TextField } from '@components/ui/TextField';
import type { DateTimePickerProps } from '@device/calendar';
import type { ViewAdapters } from '@device/deviceAdapters';
import type { ImageProps } from '@device/image';
import { formatInLagos, fromLagosDate, toLagosDate } from '@utils/time';
import type { DeviceControls } from './deviceControls';
import { createFakeCapture } from './fakeCapture';
import { fakeMap } from './fakeMap';

function FakeImage({ uri, label, contentFit, style }: ImageProps): ReactNode {
  return <Image source={{ uri }} aria-label={label} resizeMode={contentFit} style={style} />;
}

/** Takes a typed date (2027-01-19) or time (14:30). */
function FakeDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const changeText = (text: string) => {
    const parsedValue = fromLagosDate(parse(text, pattern, toLagosDate(value)));
    if (text.length === pattern.length && !Number.isNaN(parsedValue)) {
      onChange(parsedValue);
    }
  };
  return (
    <TextField
      label={label}
      defaultValue={formatInLagos(value, pattern)}
      onChangeText={changeText}
      onSubmitEditing={onClose}
      isMonospace
      autoFocus
    />
  );
}

export function createFakeViews(controls: DeviceControls): ViewAdapters {
  return {
    Image: FakeImage,
    DateTimePicker: FakeDateTimePicker,
    capture: createFakeCapture(controls),
    map: fakeMap,
  };
}
