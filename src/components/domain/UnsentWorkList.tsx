import Flag from 'lucide-react-native/icons/flag';
import FolderUp from 'lucide-react-native/icons/folder-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import type { IconComponent } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import type { UnsentWork, UnsentWorkKind } from '@models/unsentWork';

const ICONS: Record<UnsentWorkKind, IconComponent> = {
  package: FolderUp,
  draft: PencilLine,
  provider: Store,
  issue: Flag,
  message: MessageCircle,
};

/** Shows counts and no names, because the unlock screen shows it too. */
export function UnsentWorkList({ unsentWork }: { unsentWork: UnsentWork[] }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    unsentWork.length > 0 && (
      <RowGroup>
        {unsentWork.map(({ kind, count }) => (
          <ListRow
            key={kind}
            title={t(`signOut.unsent.${kind}`, { count })}
            leading={<IconTile icon={ICONS[kind]} color="warning" size={32} />}
          />
        ))}
      </RowGroup>
    )
  );
}
