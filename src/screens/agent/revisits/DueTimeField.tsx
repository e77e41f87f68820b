import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/ui/Chip';
import { SelectField } from '@components/ui/SelectField';
import { Column, Row } from '@components/ui/Stack';
import { FieldMessage } from '@components/ui/TextField';
import type { DateTimePickerProps } from '@device/calendar';
import { useNow } from '@hooks/useNow';
import { useViews } from '@hooks/useServices';
import { formatDay, formatTime } from '@i18n/format';
import { combineDateAndTime, listTimeShortcuts } from '@models/revisitForm';

type PickerMode = DateTimePickerProps['mode'];

interface DueTimeFieldProps {
  /** Epoch milliseconds. */
  value: number;
  error: string | undefined;
  onChange: (value: number) => void;
}

export function DueTimeField({ value, error, onChange }: DueTimeFieldProps): ReactNode {
  const { t } = useTranslation('revisits');
  const { DateTimePicker } = useViews();
  const now = useNow();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  // The inline picker of iOS has no control that closes it, so its field does.
  const bindPicker = (mode: PickerMode) => ({
    label: t(`form.${mode}`),
    isActive: pickerMode === mode,
    isInvalid: Boolean(error),
    onPress: () => setPickerMode(pickerMode === mode ? null : mode),
  });
  const selectShortcut = (dueAt: number) => {
    setPickerMode(null);
    onChange(dueAt);
  };

  return (
    <Column gap={10}>
      <Row gap={8} align="flex-start">
        <View style={styles.date}>
          <SelectField icon={Calendar} value={formatDay(value, now)} {...bindPicker('date')} />
        </View>
        <View style={styles.time}>
          <SelectField icon={Clock} value={formatTime(value)} {...bindPicker('time')} />
        </View>
      </Row>
      <FieldMessage error={error} />
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          label={t(`form.${pickerMode}`)}
          value={value}
          minimumValue={pickerMode === 'date' ? now : undefined}
          onChange={(picked) =>
            onChange(
              pickerMode === 'date'
                ? combineDateAndTime(picked, value)
                : combineDateAndTime(value, picked),
            )
          }
          onClose={() => setPickerMode(null)}
        />
      )}
      <Row gap={8} wraps>
        {listTimeShortcuts(now).map(({ name, dueAt }) => (
          <Chip
            key={name}
            label={t(`form.shortcuts.${name}`)}
            isSelected={dueAt === value}
            onPress={() => selectShortcut(dueAt)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
