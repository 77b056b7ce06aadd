export interface ListKeysOptions {
  ids: string[];
  /** Where the arrow keys start from. */
  selectedId: string | undefined;
  onMove: (index: number) => void;
  onOpen: (index: number) => void;
}

export interface ListKeys {
  /** The row that Enter would open, while the keyboard is in the list. */
  activeId?: string;
  scrollerProps?: object;
  rowProps?: { tabIndex: -1 };
}

/** On a phone the system moves the focus between rows. */
export const useListKeys: (options: ListKeysOptions) => ListKeys = () => ({});
