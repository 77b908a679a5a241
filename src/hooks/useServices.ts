import { createContext, useContext } from 'react';
import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

/** Read a service's `state` with zustand's `useStore`. */
export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
