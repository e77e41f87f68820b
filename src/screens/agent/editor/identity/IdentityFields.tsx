import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { TextField } from '@components/ui/TextField';
import {
  findNumberCollision,
  IDENTITY_NUMBER_LENGTH,
  type IdentityErrors,
  type IdentityField,
  MAX_FULL_NAME_LENGTH,
} from '@models/identity';
import type { CheckKind, CheckResult } from '@models/identityChecks';
import { isDobFullyTyped } from '@models/identityInput';
import type { StepProps } from '../usePackageEditor';
import { CacNumberField } from './CacNumberField';
import { CheckBadge, CheckNotice } from './CheckResultViews';
import { DobField } from './DobField';
import type { IdentityFieldProps } from './identityFieldProps';
import { IdentityNumberField } from './IdentityNumberField';

/** Whether more typing cannot make the value valid, so that its error need not wait for a blur. */
function isTypingFinished(field: IdentityField, value: string): boolean {
  return field === 'dob' ? isDobFullyTyped(value) : value.length > IDENTITY_NUMBER_LENGTH;
}

interface IdentityFieldsProps extends StepProps {
  errors: IdentityErrors;
  /** These show their error even while empty or focused. */
  rejectedFields: IdentityField[];
  checks: CheckResult[];
}

export function IdentityFields({
  editor: { details, applyEdits },
  errors,
  rejectedFields,
  checks,
}: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation('editor');
  const [focusedField, setFocusedField] = useState<IdentityField | null>(null);
  const collision = findNumberCollision(details, details.provider.phone);

  const bindField = (field: IdentityField): IdentityFieldProps => {
    const value = details[field] ?? '';
    const error = errors[field];
    const isEntered = value !== '' && (field !== focusedField || isTypingFinished(field, value));
    const name = t(`identity.names.${field}`);
    return {
      label: t(`identity.labels.${field}`),
      value,
      error:
        error && (isEntered || rejectedFields.includes(field))
          ? t(`identity.errors.${error}`, { name, length: value.length })
          : undefined,
      onChangeText: (text) => applyEdits({ [field]: text }),
      onFocus: () => setFocusedField(field),
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
      // The provider's details must not reach the agent's keyboard dictionary or autofill.
      autoCorrect: false,
      autoComplete: 'off',
    };
  };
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
