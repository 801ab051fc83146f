import { useEffect, useState } from 'react';

interface Asking<Question, Answer> {
  /** What is being asked now. */
  question: Question | undefined;
  /** Resolves with the answer, or with undefined if the screen goes first. */
  ask: (question: Question) => Promise<Answer | undefined>;
  answer: (answer: Answer | undefined) => void;
}

/** Lets a save wait for a dialog of the screen's own, as `confirm` does for yes and no. */
export function useAsking<Question, Answer>(): Asking<Question, Answer> {
  const [open, setOpen] = useState<{ question: Question; resolve: (answer?: Answer) => void }>();
  useEffect(() => () => open?.resolve(), [open]);
  return {
    question: open?.question,
    ask: (question) => new Promise((resolve) => setOpen({ question, resolve })),
    answer(given) {
      open?.resolve(given);
      setOpen(undefined);
    },
  };
}
