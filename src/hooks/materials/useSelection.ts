import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import { createSelectionStore, type Selection } from '../../stores/materials/selectionStore';

const PROGRESS_STEP_COUNT = 25;

export type SelectionView = Omit<Selection, 'hashFractions'> & { hashFraction: number };

/** Rounds the progress to steps, so that hashing causes few renders. */
function selectView({ hashFractions, ...selection }: Selection): SelectionView {
  const { files } = selection;
  const hashedFileCount = files.reduce((sum, { uri }) => sum + (hashFractions[uri] ?? 0), 0);
  const stepCount = Math.floor((PROGRESS_STEP_COUNT * hashedFileCount) / (files.length || 1));
  return { ...selection, hashFraction: stepCount / PROGRESS_STEP_COUNT };
}

/** Holds the picked files for as long as the calling screen is in the stack. */
export function useSelection(): SelectionView {
  const services = useServices();
  const [store] = useState(() => createSelectionStore(services));
  useEffect(() => store.getState().cancelHashing, [store]);
  return useStore(store, useShallow(selectView));
}
