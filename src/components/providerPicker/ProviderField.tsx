import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@components/ui/ListRow';
import { SelectField } from '@components/ui/SelectField';
import { Sheet } from '@components/ui/Sheet';
import { Column } from '@components/ui/Stack';
import { FieldButton, FieldMessage } from '@components/ui/TextField';
import { useProviderDetails } from '@hooks/queries/useProviderDetails';
import { usePosition } from '@hooks/useLocation';
import { ProviderChoiceList } from './ProviderChoiceList';

interface ProviderFieldProps {
  label: string;
  providerId: string | null;
  error?: string;
  onChange: (providerId: string | null) => void;
}

export function ProviderField({
  label,
  providerId,
  error,
  onChange,
}: ProviderFieldProps): ReactNode {
  const { t } = useTranslation('providers');
  const { position } = usePosition();
  const [isOpen, setIsOpen] = useState(false);
  const { data: details } = useProviderDetails(providerId ?? '');

  // A sync can hide or erase the selected provider while the form is open.
  const isProviderMissing = providerId !== null && details === null;
  useEffect(() => {
    if (isProviderMissing) {
      onChange(null);
    }
  }, [isProviderMissing, onChange]);

  const selectProvider = (selectedId: string) => {
    setIsOpen(false);
    onChange(selectedId);
  };
  return (
    <Column gap={6}>
      <SelectField
        label={label}
        icon={Store}
        value={details?.provider.businessName}
        placeholder={t('picker.choose')}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        trailing={
          details && (
            <FieldButton icon={X} label={t('picker.remove')} onPress={() => onChange(null)} />
          )
        }
      />
      <FieldMessage error={error} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('picker.choose')}>
        <ProviderChoiceList
          initialOrigin={position}
          renderRow={(id, content) => <ListRow {...content} onPress={() => selectProvider(id)} />}
        />
      </Sheet>
    </Column>
  );
}
