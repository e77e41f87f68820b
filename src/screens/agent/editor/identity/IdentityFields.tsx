import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckBadge } from '@components/domain/CheckBadge';
import { Notice } from '@components/ui/Notice';
import { TextField } from '@components/ui/TextField';
import {
  findNumberCollision,
  type IdentityErrors,
  type IdentityField,
  MAX_FULL_NAME_LENGTH,
} from '@models/identity';
import type { CheckKind, CheckResult } from '@models/identityChecks';
import type { StepProps } from '../usePackageEditor';
import { CacNumberField } from './CacNumberField';
import { CheckNotice } from './CheckNotice';
import { DobField } from './DobField';
import { IdentityNumberField } from './IdentityNumberField';
import { useFieldBinder } from './useFieldBinder';

interface IdentityFieldsProps extends StepProps {
  errors: IdentityErrors;
  rejectedFields: IdentityField[];
  checks: CheckResult[];
}

export function IdentityFields({
  editor,
  errors,
  rejectedFields,
  checks,
}: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation('editor');
  const { details, applyEdits } = editor;
  const bindField = useFieldBinder(editor, errors, rejectedFields);
  const collision = findNumberCollision(details, details.provider.phone);

  const findCheck = (kind: CheckKind) => checks.find((check) => check.kind === kind);
  const renderBadge = (check: CheckResult | undefined) => check && <CheckBadge check={check} />;
  const renderMismatch = (check: CheckResult | undefined) =>
    check?.status === 'mismatch' && <CheckNotice check={check} />;
  // An outage or a limit affects every check alike, so it is explained once.
  const failedCheck = checks.find(({ status }) => status === 'error');

  return (
    <>
      {(['bvn', 'nin'] as const).map((kind) => (
        <Fragment key={kind}>
          <IdentityNumberField
            {...bindField(kind)}
            hint={t(`identity.hints.${kind}`)}
            trailing={renderBadge(findCheck(kind))}
          />
          {renderMismatch(findCheck(kind))}
        </Fragment>
      ))}
      {collision && (
        <Notice
          icon={TriangleAlert}
          color="warning"
          title={t(`identity.collisions.${collision}`)}
          message={t('identity.collisions.message')}
        />
      )}
      {failedCheck && <CheckNotice check={failedCheck} />}
      <TextField
        {...bindField('fullName')}
        autoCapitalize="words"
        maxLength={MAX_FULL_NAME_LENGTH}
      />
      <DobField {...bindField('dob')} />
      <CacNumberField
        {...bindField('cacNumber')}
        onChangeText={(text) => applyEdits({ cacNumber: text || null })}
        trailing={renderBadge(findCheck('cac'))}
      />
      {renderMismatch(findCheck('cac'))}
    </>
  );
}
