import type { ApiClient } from '@api/client';
import type { Operator } from '@models/account';
import type { Schemas } from '@models/apiTypes';

export function fetchOperator(api: ApiClient): Promise<Operator> {
  return api.request({ method: 'GET', url: '/operator' });
}

export function fetchDeletionRequests(
  api: ApiClient,
  params: { offset?: number; limit?: number },
): Promise<Schemas['DeletionRequestPage']> {
  return api.request({ method: 'GET', url: '/deletion-requests', params });
}

export function fetchDeletionRequest(
  api: ApiClient,
  requestId: string,
): Promise<Schemas['DeletionRequestDetails']> {
  return api.request({ method: 'GET', url: `/deletion-requests/${requestId}` });
}

export function postDeletionRequest(
  api: ApiClient,
  data: Schemas['DeletionRequestUpsert'],
): Promise<void> {
  return api.request({ method: 'POST', url: '/deletion-requests', data });
}

export function postDeletionConfirmation(api: ApiClient, requestId: string): Promise<void> {
  return api.request({ method: 'POST', url: `/deletion-requests/${requestId}/confirm` });
}

export function postDeletionDecline(
  api: ApiClient,
  requestId: string,
  data: Schemas['DeletionDecline'],
): Promise<void> {
  return api.request({ method: 'POST', url: `/deletion-requests/${requestId}/decline`, data });
}

export function fetchPendingDeletion(
  api: ApiClient,
  providerId: string,
): Promise<Schemas['PendingDeletion']> {
  return api.request({ url: `/providers/${providerId}/pending-deletion` });
}
