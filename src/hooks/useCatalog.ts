import { useMemo } from 'react';
import { type Catalog, catalogOf, readCatalogRows } from '../workouts/naming';
import { useStoredData } from './useStoredData';

/** The same object until a type or template changes: unchanged rows keep their identity, which maps would not. */
export function useCatalog(): Catalog | undefined {
  const rows = useStoredData(['catalog'], readCatalogRows);
  return useMemo(() => rows && catalogOf(rows), [rows]);
}
