import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the stores and adapters that src/setup builds. */
export function useServices() {
  return useContext(ServicesContext);
}
