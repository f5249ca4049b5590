import { useState } from 'react';

/** Lets a save wait for an answer in a sheet. Closing the sheet answers null. */
export function useQuestion<About, Answer>() {
  const [open, setOpen] = useState<{ about: About; answer: (answer: Answer | null) => void } | null>(null);
  const ask = (about: About) =>
    new Promise<Answer | null>((resolve) =>
      setOpen({
        about,
        answer(answer) {
          setOpen(null);
          resolve(answer);
        },
      }),
    );
  return { open, ask };
}
