/** Test phones that use the real server, from Node. */
import axios, { type AxiosAdapter } from 'axios';
import sharp from 'sharp';

import type { Schemas } from '@models/apiTypes';
import type { MediaKind, NewPhoto } from '@models/media';
import type { AgentContext } from '@services/agentContext';
import { signIn } from '@services/session/sessionLifecycle';
import { buildPhoto } from './builders';
import { createTestPhone, type TestPhone } from './testPhone';
import { createSubmission, REQUIRED_MEDIA_KINDS } from './workflows';

interface ConnectOptions {
  httpAdapter?: AxiosAdapter;
  /** In the background, no sync starts by itself. */
  isInBackground?: boolean;
}

/** Signs in and, for an agent in the foreground, completes the first sync. */
export async function connectPhone(
  apiUrl: string,
  { agentCode, password }: Schemas['LoginRequest'],
  { httpAdapter = axios.getAdapter('http'), isInBackground = false }: ConnectOptions = {},
): Promise<TestPhone> {
  const lifecycle = { isForeground: !isInBackground, changedAt: Date.now() };
  const phone = await createTestPhone({ apiUrl, httpAdapter, deviceState: { lifecycle } });
  await signIn(phone.services, { agentCode, password });
  if (!isInBackground) {
    await phone.services.session?.agent?.syncEngine.sync();
  }
  return phone;
}

/** Builds a photo that the server can decode. Each one has different content. */
export async function buildJpegPhoto(kind: MediaKind, edgeLength = 64): Promise<NewPhoto> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const jpeg = await sharp({
    create: { width: edgeLength, height: edgeLength, channels: 3, background: 'gray', noise },
  })
    .jpeg()
    .toBuffer();
  return buildPhoto(kind, { content: new Uint8Array(jpeg), thumbnail: new Uint8Array(jpeg) });
}

/** Adds a provider, submits a complete package for it, and waits until the queue is sent. */
export async function sendPackage(
  agent: AgentContext,
  options: Parameters<typeof createSubmission>[1] = {},
): ReturnType<typeof createSubmission> {
  const photos = await Promise.all(REQUIRED_MEDIA_KINDS.map((kind) => buildJpegPhoto(kind)));
  const ids = await createSubmission(agent, { photos, ...options });
  await agent.syncEngine.sync();
  return ids;
}
