import { useNavigation } from '@react-navigation/native';

import { fetchPendingDeletion } from '@api/endpoints/privacy';
import { useAction } from '@hooks/queries/useMutations';
import { useSession } from '@hooks/useServices';

interface DeletionRequestOpener {
  openRequest: () => void;
  isOpening: boolean;
}

/** Opens the provider's pending request, or the list if a colleague has just decided it. */
export function useOpenDeletionRequest(providerId: string): DeletionRequestOpener {
  const navigation = useNavigation();
  const { api } = useSession();
  const lookup = useAction(() => fetchPendingDeletion(api, providerId), {
    onSuccess: ({ requestId }) =>
      requestId
        ? navigation.navigate('DeletionRequest', { requestId })
        : navigation.navigate('DeletionRequests'),
  });
  return { openRequest: () => lookup.mutate(), isOpening: lookup.isPending };
}
