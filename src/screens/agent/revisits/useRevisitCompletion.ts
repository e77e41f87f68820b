import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useDevice } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import type { Revisit } from '@models/revisit';
import { setRevisitDone } from '@services/revisits/editRevisit';

/** Returns a function that reopens a revisit, or completes it and offers Undo. */
export function useRevisitCompletion(): (revisit: Revisit) => void {
  const { t } = useTranslation(['revisits', 'common']);
  const { haptics } = useDevice();
  const showToast = useToast();
  const reopen = useLocalMutation(setRevisitDone);
  const complete = useLocalMutation(setRevisitDone, {
    onSuccess(_result, { id }) {
      haptics.trigger('success');
      showToast({
        message: t('markedDone'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => reopen.mutate({ id, done: false }),
        },
      });
    },
  });
  return ({ id, done }) => (done ? reopen : complete).mutate({ id, done: !done });
}
