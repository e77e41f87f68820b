import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { postIssueResolution } from '@api/endpoints/issues';
import { ErrorNotice } from '@components/domain/ErrorNotice';
import { bindTextField } from '@components/ui/bindTextField';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { TextField } from '@components/ui/TextField';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { Schemas } from '@models/apiTypes';
import { MAX_REASON_LENGTH } from '@models/textLimits';
import { describeIssueError } from './describeIssueError';

interface ResolveIssueSheetProps {
  issue: Schemas['IssueDetails'];
  isOpen: boolean;
  onClose: () => void;
}

/** The note outlives a dismissal of the sheet and a failed request. */
export function ResolveIssueSheet({ issue, isOpen, onClose }: ResolveIssueSheetProps): ReactNode {
  const { t } = useTranslation('issues');
  const showToast = useToast();
  const resolve = useRemoteMutation(postIssueResolution, {
    onSuccess() {
      onClose();
      showToast({ message: t('review.resolved') });
    },
    // The sheet shows the error instead of a toast.
    onError: () => undefined,
  });
  const form = useFormik({
    initialValues: { note: '' },
    validate: ({ note }) => (note.trim() ? {} : { note: t('review.noteRequired') }),
    onSubmit: ({ note }) => resolve.mutate({ issueId: issue.id, note }),
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('review.resolveTitle')}
      message={t('review.resolveMessage', { name: issue.agentName })}
      notice={
        resolve.error && (
          <ErrorNotice error={resolve.error} message={describeIssueError(resolve.error)} />
        )
      }
      confirm={{
        label: t('review.resolve'),
        isLoading: resolve.isPending,
        onPress: form.submitForm,
      }}
    >
      <TextField
        label={t('review.noteLabel')}
        placeholder={t('review.notePlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        multiline
        autoFocus
        {...bindTextField(form, 'note')}
      />
    </ConfirmSheet>
  );
}
