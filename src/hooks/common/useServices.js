import { createContext, useContext } from 'react';

export const AppServiceContext = createContext(null);
export const ServicesContext = createContext(null);

/** What opens and swaps workspaces. It is there even when none could be opened. */
export const useAppService = () => useContext(AppServiceContext);

/** The open workspace's services, and its clock. Screens are remounted whenever it changes. */
export default function useServices() {
  return useContext(ServicesContext);
}
