import { useState } from 'react';

type IdSelection = {
  /** In the order in which they were selected. */
  selectedIds: string[];
  toggleId: (id: string) => void;
  clearIds: () => void;
};

export function useIdSelection(): IdSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleId(id: string): void {
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function clearIds(): void {
    setSelectedIds([]);
  }

  return { selectedIds, toggleId, clearIds };
}
