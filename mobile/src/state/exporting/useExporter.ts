import type { Exporter, ExportState } from '@glassine/core/exporting/exporter';
import { createContext, useSyncExternalStore } from 'react';
import { useProvided } from '../../useProvided';

export const ExporterContext = createContext<Exporter | null>(null);

export const useExporter = (): Exporter => useProvided(ExporterContext, 'ExportProvider');

export function useExportState(): ExportState {
  const exporter = useExporter();
  return useSyncExternalStore(exporter.subscribe, () => exporter.state);
}
