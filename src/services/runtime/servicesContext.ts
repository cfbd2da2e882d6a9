import { createContext, useContext } from 'react';

import type { Services } from '@/services/ports';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('No services were handed to the app');
  return services;
}
