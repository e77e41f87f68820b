import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { describeError } from '@services/describeError';
import { createDraftStorage } from '@services/messages/drafts';
import { logUnexpectedError } from '@utils/errors';
import { useIsForeground } from './useIsForeground';
import { useDevice, useSession } from './useServices';
import { useToast } from './useToast';

const SAVE_DELAY_MS = 400;

/** The composer's text. It is stored after a pause in typing, and restored on the next mount. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const session = useSession();
  const { secureStorage } = useDevice();
  const isForeground = useIsForeground();
  const showToast = useToast();
  const [text, setText] = useState<string | null>(null);
  const unsavedText = useRef<string | null>(null);
  const storage = useMemo(
    () => createDraftStorage(session, secureStorage, threadId),
    [session, secureStorage, threadId],
  );

  const reportError = useCallback(
    (error: unknown) => {
      logUnexpectedError('draft storage', error);
      showToast({ kind: 'error', message: describeError(error) });
    },
    [showToast],
  );
  const flushDraft = useCallback(() => {
    if (unsavedText.current !== null) {
      storage.save(unsavedText.current).catch(reportError);
      unsavedText.current = null;
    }
  }, [reportError, storage]);

  useEffect(() => {
    storage
      .load()
      .then((storedText) => setText((typedText) => typedText ?? storedText), reportError);
  }, [reportError, storage]);

  useEffect(() => {
    const timeout = setTimeout(flushDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [flushDraft, text]);

  // The timeout does not fire after an unmount or in the background, so the cleanup flushes.
  useEffect(() => flushDraft, [flushDraft, isForeground]);

  const changeText = (nextText: string) => {
    unsavedText.current = nextText;
    setText(nextText);
    // A send clears the text, and can finish after an unmount.
    if (nextText === '') {
      flushDraft();
    }
  };
  return [text ?? '', changeText];
}
