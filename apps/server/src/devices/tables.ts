export interface DeviceTables {
  devices: {
    businessId: string;
    id: string;
    prefix: string;
    lastSyncAt: number;
    lastSoldAt: number | null;
  };
}
