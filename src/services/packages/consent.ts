import { deleteMedia } from '@db/repositories/mediaRepository';
import { updatePackage } from '@db/repositories/packageRepository';
import { PROVIDER_NOTICE_VERSION } from '@i18n/locales/en/editor';
import { type EncodedPhoto, findPhoto, type NewPhoto } from '@models/media';
import type { AgentContext } from '@services/agentContext';
import { buildMediaRow } from '@services/media/photos';
import { withdrawPackage } from '@sync/withdrawPackage';
import { getCurrentTimestamp } from '@utils/time';
import { commitPackageEdit, updatePackageFields, writePackagePhoto } from './editPackage';

function buildConsentFields() {
  return { consentAt: getCurrentTimestamp(), consentNoticeVersion: PROVIDER_NOTICE_VERSION };
}

export function recordNoticeRead(context: AgentContext, packageId: string): Promise<void> {
  return updatePackageFields(context, packageId, { noticeReadAt: getCurrentTimestamp() });
}

/** Stores the state of the consent box. */
export function setConsent(
  context: AgentContext,
  packageId: string,
  isGiven: boolean,
): Promise<void> {
  return isGiven
    ? updatePackageFields(context, packageId, buildConsentFields())
    : withdrawConsent(context, packageId);
}

/** Keeps the draft on the device, without its signature. */
async function withdrawConsent(context: AgentContext, packageId: string): Promise<void> {
  await commitPackageEdit(context, packageId, async (transaction, details) => {
    const signature = findPhoto(details.media, 'signature');
    await deleteMedia(transaction, signature ? [signature.id] : []);
    await updatePackage(transaction, packageId, { consentAt: null, consentNoticeVersion: null });
    await withdrawPackage({ transaction, crypto: context.device.crypto }, details);
  });
  void context.syncEngine.sync();
}

/** Stores the signature, and dates the consent to it. */
export async function signConsent(
  context: AgentContext,
  packageId: string,
  signature: EncodedPhoto,
): Promise<void> {
  const photo: NewPhoto = { ...signature, kind: 'signature', source: 'signature_pad' };
  const row = await buildMediaRow(context.device.crypto, photo);
  await commitPackageEdit(context, packageId, async (transaction, details) => {
    await writePackagePhoto(transaction, details, row, photo);
    await updatePackage(transaction, packageId, buildConsentFields());
  });
}
