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
  /** Since when nothing has shown a photo, as far as the hourly sweep has seen. */
  unusedPhotos: { businessId: string; key: string; since: number };
}
