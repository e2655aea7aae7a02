import {
  type ExportJob,
  type ExportState,
  type ExportVolume,
  getExportState,
} from '@pagesprout/domain/exportJob';
import { useEffect, useMemo, useState } from 'react';

import { useParentScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import {
  requestExport,
  shareVolume,
  watchLatestExport,
} from '../../services/accounts/privacyService';
import { type Action, useAction } from '../useAction';
import { type LiveData, useLiveData } from '../useLiveData';

const CLOCK_INTERVAL_MS = 10_000;

export function useLatestExport(): LiveData<ExportJob | null> {
  const scope = useParentScope();
  return useLiveData(useMemo(() => watchLatestExport(scope), [scope]));
}

/** Returns the state of `job`, which also changes as its `expiresAt` passes. */
export function useExportState(job: ExportJob | null): ExportState | 'none' {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return job ? getExportState(job, now) : 'none';
}

export function useRequestExport(): Action<[]> {
  const scope = useParentScope();
  return useAction(() => requestExport(scope));
}

export function useShareVolume(): Action<[ExportVolume]> {
  const { fileSharer } = useServices();
  return useAction((volume: ExportVolume) => shareVolume(fileSharer, volume));
}
