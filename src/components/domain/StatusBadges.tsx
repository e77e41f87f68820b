import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Loader from 'lucide-react-native/icons/loader';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusAppearance } from '@components/ui/Badge';
import type { PackageState, VerificationStatus } from '@models/package';
import type { ProviderStatus } from '@models/provider';

export const PROVIDER_STATUS_APPEARANCES: Record<ProviderStatus, StatusAppearance> = {
  prospect: { icon: CircleDashed, color: 'textSecondary' },
  in_progress: { icon: Loader, color: 'info' },
  onboarded: { icon: BadgeCheck, color: 'success' },
  rejected: { icon: X, color: 'error' },
};

export const PACKAGE_STATE_APPEARANCES: Record<PackageState, StatusAppearance> = {
  draft: { icon: Pencil, color: 'textSecondary' },
  ready: { icon: CircleCheck, color: 'primaryForeground' },
  queued: { icon: Clock, color: 'primaryForeground' },
  submitted: { icon: Send, color: 'info' },
  in_review: { icon: Eye, color: 'statusInReview' },
  approved: { icon: Check, color: 'success' },
  rejected: { icon: X, color: 'error' },
  returned: { icon: Undo2, color: 'warning' },
};

export const VERIFICATION_APPEARANCES: Record<VerificationStatus, StatusAppearance> = {
  pending: { icon: Clock, color: 'textSecondary' },
  match: { icon: ShieldCheck, color: 'success' },
  mismatch: { icon: ShieldX, color: 'error' },
  error: { icon: ShieldQuestionMark, color: 'warning' },
};

export function ProviderStatusBadge({ status }: { status: ProviderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...PROVIDER_STATUS_APPEARANCES[status]} label={t(`providerStatus.${status}`)} />;
}

export function PackageStateBadge({ state }: { state: PackageState }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...PACKAGE_STATE_APPEARANCES[state]} label={t(`packageState.${state}`)} />;
}

export function VerificationBadge({ status }: { status: VerificationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...VERIFICATION_APPEARANCES[status]} label={t(`verification.${status}`)} />;
}
