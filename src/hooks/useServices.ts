import { createContext, useContext } from 'react';

import type { DeviceAdapters, ViewAdapters } from '@device/deviceAdapters';
import type { AgentContext } from '@services/agentContext';
import type { Services } from '@services/createServices';
import type { Session } from '@services/session/openSession';

export const ServicesContext = createContext<Services | null>(null);
export const ViewsContext = createContext<ViewAdapters | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires ServicesContext');
  }
  return services;
}

export function useDevice(): DeviceAdapters {
  return useServices().device;
}

export function useViews(): ViewAdapters {
  const views = useContext(ViewsContext);
  if (!views) {
    throw new Error('useViews requires ViewsContext');
  }
  return views;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in account');
  }
  return session;
}

export function useAgentContext(): AgentContext {
  const { account, agent } = useSession();
  if (!agent) {
    throw new Error(`role is ${account.role}; expected agent`);
  }
  return agent;
}
