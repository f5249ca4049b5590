export const batterySaving = undefined;
