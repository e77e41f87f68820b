import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { ToggleRow } from '@components/ui/ToggleRow';
import { usePermission } from '@hooks/usePermission';
import { useToast } from '@hooks/useToast';

interface CalendarToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Requests calendar access when first turned on, and is hidden once access is refused. */
export function CalendarToggle({ value, onChange }: CalendarToggleProps): ReactNode {
  const { t } = useTranslation('revisits');
  const showToast = useToast();
  const { status, request } = usePermission('calendar');
  // After one refusal Android still reports `denied`, as it does before the first request.
  const [isRefused, setIsRefused] = useState(false);

  const changeValue = async (isOn: boolean) => {
    if (isOn && status !== 'granted' && (await request()) !== 'granted') {
      setIsRefused(true);
      showToast({ kind: 'info', message: t('calendar.denied') });
    } else {
      onChange(isOn);
    }
  };

  const canRequest = status === 'denied' && !isRefused;
  if (status !== 'granted' && !canRequest) {
    return null;
  }
  return (
    <RowGroup>
      <ToggleRow
        icon={CalendarPlus}
        title={t('calendar.toggle')}
        subtitle={t('calendar.hint')}
        value={value}
        onChange={changeValue}
      />
    </RowGroup>
  );
}
