export type SyncParams = {
  SyncReview: undefined;
};
