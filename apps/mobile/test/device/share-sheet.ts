/** What the system's share sheet has been opened with. */
export const sharedUris: string[] = [];

export const shareAsync = async (uri: string) => void sharedUris.push(uri);
