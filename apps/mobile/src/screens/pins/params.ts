export type PinsParams = {
  Pin: undefined;
  Approvals: undefined;
  Devices: undefined;
};
