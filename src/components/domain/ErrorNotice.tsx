import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { NetworkError } from '@api/errors';
import { Notice } from '@components/ui/Notice';
import { describeError } from '@services/describeError';

interface ErrorNoticeProps {
  error: Error;
  /** Replaces the standard description of error. */
  message?: string;
}

/** A failed request. It is neutral without signal, because being offline is normal. */
export function ErrorNotice({
  error,
  message = describeError(error),
}: ErrorNoticeProps): ReactNode {
  return error instanceof NetworkError ? (
    <Notice icon={CloudOff} message={message} />
  ) : (
    <Notice icon={CircleAlert} color="error" message={message} />
  );
}
