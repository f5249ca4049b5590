/** Only a browser has a tab to name. */
export function useDocumentTitle(_title: string) {}

/** Puts a count before the tab's title, as in "(2) Inbox". */
export function useTitleCount(_count: number) {}
