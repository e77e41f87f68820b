/** Test data. A test passes only the values that matter to it. */
import type { Account } from '@models/account';
import type { Schemas } from '@models/apiTypes';
import type { Category } from '@models/category';
import { computeHaversineDistanceM } from '@models/geometry';
import type { MediaKind, NewPhoto } from '@models/media';
import type { PackageFields, PackageRecord } from '@models/package';
import type { Provider } from '@models/provider';
import type { Territory } from '@models/territory';
import type { LocationFix, Visit } from '@models/visit';
import { getCurrentTimestamp } from '@utils/time';

export const PIN = { lat: 6.5095, lng: 3.3792 };

export const TERRITORY: Territory = {
  id: 'territory-1',
  name: 'Yaba',
  polygon: [
    [6.49, 3.36],
    [6.53, 3.36],
    [6.53, 3.4],
    [6.49, 3.4],
  ],
};

export const AGENT: Account = {
  id: 'agent-1',
  role: 'agent',
  agentCode: 'AG-1',
  displayName: 'Amaka Okafor',
  territoryId: TERRITORY.id,
};

export const REVIEWER: Account = {
  id: 'reviewer-1',
  role: 'reviewer',
  agentCode: 'OPS-1',
  displayName: 'Funke Adeyemi',
  territoryId: null,
};

export const CATEGORIES: Category[] = [
  'Barbing',
  'Tailoring',
  'Shoemaking',
  'Plumbing',
  'Electrical',
  'Painting',
].map((name, index) => ({
  id: name.toLowerCase(),
  name,
  groupName: index < 3 ? 'Beauty and fashion' : 'Building',
  sortOrder: index,
}));

export function buildProvider(overrides: Partial<Provider> = {}): Provider {
  return {
    id: crypto.randomUUID(),
    territoryId: TERRITORY.id,
    businessName: 'Kings Cut Barbers',
    contactName: 'Kingsley Obi',
    phone: '+2348030000142',
    address: '14 Commercial Avenue, Sabo',
    ...PIN,
    pinSource: 'gps',
    pinMovedAt: null,
    externalPlaceId: null,
    categoryIds: ['barbing'],
    status: 'prospect',
    activeAgentId: null,
    deletionRequested: false,
    createdBy: AGENT.id,
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...PIN, accuracyM: 8, timestamp: Date.now(), isMocked: false, ...overrides };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { lat = PIN.lat, lng = PIN.lng, pinLat = PIN.lat, pinLng = PIN.lng } = overrides;
  return {
    id: crypto.randomUUID(),
    providerId: 'provider-1',
    agentId: AGENT.id,
    territoryId: TERRITORY.id,
    lat,
    lng,
    pinLat,
    pinLng,
    accuracyM: 8,
    distanceM: computeHaversineDistanceM({ lat, lng }, { lat: pinLat, lng: pinLng }),
    insideTerritory: true,
    isMocked: false,
    flagged: false,
    flagReason: null,
    at: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildPhoto(kind: MediaKind, overrides: Partial<NewPhoto> = {}): NewPhoto {
  return {
    kind,
    source: kind === 'signature' ? 'signature_pad' : 'camera',
    caption: kind === 'portfolio' ? 'Low fade' : null,
    content: crypto.getRandomValues(new Uint8Array(2000)),
    thumbnail: new Uint8Array(10),
    ...overrides,
  };
}

const IDENTITY = {
  bvn: '22000004821',
  nin: '70000007730',
  fullName: 'Kingsley Chidi Obi',
  dob: '1991-11-04',
  cacNumber: null,
};

export function buildPackageFields(overrides: Partial<PackageFields> = {}): PackageFields {
  const now = getCurrentTimestamp();
  return {
    ...IDENTITY,
    categoryIds: ['barbing'],
    noticeReadAt: now,
    consentAt: now,
    consentNoticeVersion: '1',
    ...overrides,
  };
}

export function buildMediaRecord(
  kind: MediaKind,
  overrides: Partial<Schemas['MediaRecord']> = {},
): Schemas['MediaRecord'] {
  const { caption = null, source, content } = buildPhoto(kind);
  return {
    id: crypto.randomUUID(),
    kind,
    caption,
    source,
    sha256: '0'.repeat(64),
    bytes: content.length,
    qualityDefect: null,
    isUploaded: true,
    ...overrides,
  };
}

export function buildPackageRecord(overrides: Partial<PackageRecord> = {}): PackageRecord {
  const now = getCurrentTimestamp();
  const signature = buildMediaRecord('signature');
  return {
    id: crypto.randomUUID(),
    providerId: 'provider-1',
    agentId: AGENT.id,
    visitId: null,
    state: 'submitted',
    version: 1,
    ...IDENTITY,
    categoryIds: ['barbing'],
    consentAt: now,
    consentNoticeVersion: '1',
    signatureMediaId: signature.id,
    media: [
      buildMediaRecord('nin_card'),
      buildMediaRecord('profile'),
      buildMediaRecord('portfolio'),
      signature,
    ],
    verification: 'pending',
    checks: [],
    reviewerId: null,
    reviewReason: null,
    reviewSteps: [],
    submittedAt: now,
    decidedAt: null,
    updatedAt: now,
    events: [],
    ...overrides,
  };
}
