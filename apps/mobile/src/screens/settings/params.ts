export type SettingsParams = {
  Settings: undefined;
  ChangePassword: undefined;
};
