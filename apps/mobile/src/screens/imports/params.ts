export type ImportsParams = {
  ImportProducts: undefined;
};
