/** Gives a synchronous device call a promise's manners: what it throws becomes a rejection. */
export const promised = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));
