import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

export function useIsOffline(): boolean {
  return useStore(useServices().connectivity, (state) => state.isOffline);
}
