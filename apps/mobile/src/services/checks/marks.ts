interface UnsentMark {
  checkId: string;
  isMarked: boolean;
}

export const checkMarkList = {
  recordOf: ({ checkId }: UnsentMark): string => checkId,
  undone: (mark: UnsentMark): UnsentMark => mark,
};
