import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { Badge, type StatusAppearance } from '@components/ui/Badge';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import type { Schemas } from '@models/apiTypes';

export const DELETION_APPEARANCES: Record<Schemas['DeletionState'], StatusAppearance> = {
  pending: { icon: Clock, color: 'warning' },
  erased: { icon: ShieldCheck, color: 'success' },
  declined: { icon: Undo2, color: 'textSecondary' },
};

interface DeletionRequestRowProps {
  request: Schemas['DeletionRequestSummary'];
  subtitle: string;
  onPress?: () => void;
}

export function DeletionRequestRow({ request, ...rowProps }: DeletionRequestRowProps): ReactNode {
  const { t } = useTranslation('deletion');
  const { state, businessName, categoryIds } = request;
  const isErased = state === 'erased';
  return (
    <ListRow
      title={isErased ? t('erasedProvider') : businessName}
      leading={
        isErased ? <IconTile icon={UserRoundX} /> : <CategoryTile categoryId={categoryIds[0]} />
      }
      trailing={<Badge {...DELETION_APPEARANCES[state]} label={t(`states.${state}`)} />}
      {...rowProps}
    />
  );
}
