import { create } from 'zustand';

interface OpenFlights {
  /** One for each screen that shows a flight. They are kept and kept fresh, like followed ones. */
  ids: string[];
  /** Where the server found two flights to be one: the id that lives on, by the id that ended. */
  mergedInto: Record<string, string>;
}

export const useOpenFlights = create<OpenFlights>(() => ({ ids: [], mergedInto: {} }));

/** Gives the function that closes it again. */
export function markOpen(id: string): () => void {
  useOpenFlights.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOpenFlights.setState(({ ids }) => ({ ids: ids.filter((_, index) => index !== ids.indexOf(id)) }));
}
