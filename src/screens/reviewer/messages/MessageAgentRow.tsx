import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/ui/Avatar';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { joinDetails } from '@utils/text';

interface MessageAgentRowProps {
  agentId: string;
  agentName: string;
  territoryName?: string | null;
}

export function MessageAgentRow({
  agentId,
  agentName,
  territoryName,
}: MessageAgentRowProps): ReactNode {
  const { t } = useTranslation('issues');
  const navigation = useNavigation();
  return (
    <ListRow
      title={agentName}
      subtitle={joinDetails(territoryName, t('detail.messageAgent'))}
      leading={<Avatar name={agentName} />}
      keepsLeading
      trailing={<Icon icon={MessageCircle} color="primaryForeground" />}
      onPress={() => navigation.navigate('Thread', { agentId })}
    />
  );
}
