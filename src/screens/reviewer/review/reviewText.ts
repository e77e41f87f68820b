/** Puts the server's signals and results into words. */
import { formatDistance, formatDuration } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { Schemas } from '@models/apiTypes';
import { formatCacNumber, formatDob, groupIdentityDigits } from '@models/identity';
import type { CheckResult } from '@models/identityChecks';
import type { ReviewMedia, RiskSignal } from '@models/review';
import { joinDetails, preventLineBreaks } from '@utils/text';
import { SECOND_MS } from '@utils/time';

const t = i18n.getFixedT(null, ['review', 'common']);

const IDENTITY_FORMATTERS: Record<Schemas['IdentityField'], (value: string) => string> = {
  bvn: (bvn) => preventLineBreaks(groupIdentityDigits(bvn)),
  nin: (nin) => preventLineBreaks(groupIdentityDigits(nin)),
  full_name: (name) => name,
  dob: (dob) => preventLineBreaks(formatDob(dob)),
  cac_number: formatCacNumber,
};

const formatSeconds = (seconds: number) => preventLineBreaks(formatDuration(seconds * SECOND_MS));

export function describeRiskSignal(signal: RiskSignal): string {
  switch (signal.kind) {
    case 'duplicate': {
      const countKey = signal.hasMore ? 'signals.providerCountAbove' : 'signals.providerCount';
      const providers = t(countKey, { count: signal.providers.length });
      return t(`signals.duplicate.${signal.field}`, { providers });
    }
    case 'pin_moved':
      return signal.seconds === 0
        ? t('signals.pinMovedAtCheckIn')
        : t('signals.pin_moved', { duration: formatSeconds(signal.seconds) });
    case 'pin_moved_after_check_in':
      return t('signals.pin_moved_after_check_in', { distance: formatDistance(signal.distanceM) });
    case 'clock_ahead':
    case 'clock_behind':
      return t(`signals.${signal.kind}`, { duration: formatSeconds(signal.seconds) });
    case 'impossible_travel':
      return t('signals.impossible_travel', {
        distance: formatDistance(signal.distanceM),
        duration: formatSeconds(signal.seconds),
      });
    case 'quality_overridden':
      return t(`signals.quality.${signal.defect}`, {
        photo: t(`common:mediaKind.${signal.mediaKind}`),
      });
    default:
      return t(`signals.${signal.kind}`, {
        distance: formatDistance(signal.distanceM),
        accuracy: formatDistance(signal.accuracyM),
        reason: signal.reason ?? '',
      });
  }
}

/** Returns an empty string for a match. */
export function describeCheck({ status, reasons }: CheckResult): string {
  return status === 'pending'
    ? t('identity.pending')
    : reasons.map((reason) => t(`identity.reasons.${reason}`)).join(' ');
}

export function describeIdentityChange(change: Schemas['IdentityChange']): string {
  const formatValue = (value: string | null) =>
    value ? IDENTITY_FORMATTERS[change.field](value) : t('changes.emptyValue');
  return t('changes.field', {
    field: t(`identity.fields.${change.field}`),
    previous: formatValue(change.previous),
    current: formatValue(change.current),
  });
}

export function describeRecord({ name, dob, status }: Schemas['RegistryValues']): string {
  const values = joinDetails(name, dob && IDENTITY_FORMATTERS.dob(dob), status);
  return t('identity.recordSummary', { values });
}

export function getMediaLabel({ caption, kind }: ReviewMedia): string {
  return caption || t(`common:mediaKind.${kind}`);
}
