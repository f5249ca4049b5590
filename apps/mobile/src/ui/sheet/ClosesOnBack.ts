/** On a phone the sheet's modal hears Android's back button itself. */
export const ClosesOnBack = (_props: { onClose: () => void }) => null;
