export interface MediaTables {
  photos: {
    businessId: string;
    key: string;
    purpose: 'product' | 'selfie';
    /** Who uploaded it. */
    memberId: string;
    contentType: string;
    bytes: Buffer;
  };
}
