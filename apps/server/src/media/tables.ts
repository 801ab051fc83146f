export interface PhotoRow {
  businessId: string;
  key: string;
  purpose: 'product' | 'selfie';
  /** Who uploaded it. */
  memberId: string;
  contentType: string;
  bytes: Buffer;
}

export interface MediaTables {
  photos: PhotoRow;
}
