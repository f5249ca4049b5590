/** Only what was changed in this form, so that another admin's edit of the rest is not undone. */
export const changedFields = <Fields extends object>(opened: object, edited: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(opened[key as keyof object]),
    ),
  ) as Partial<Fields>;
