import { createContext, useContext } from 'react';
import type { AppServices } from '../../api/AppServices';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === undefined) throw new Error('useServices was called outside ServicesContext');
  return services;
}
