export type Tier = 'none' | 'study' | 'family';

export interface UploadUsage {
  lifetimeCount: number;
  /** The calendar month (`yyyy-MM`, in the family's time zone) that `monthCount` belongs to. */
  monthKey: string;
  monthCount: number;
}

export interface Family {
  id: string;
  ownerUid: string;
  tier: Tier;
  tierExpiresAt: Date | null;
  /** An IANA time zone name, which defines the family's days and months. */
  timeZone: string;
  childCount: number;
  uploadUsage: UploadUsage;
  consentedAt: Date;
  createdAt: Date;
}

/** The custom claims of an ID token. Only the functions set them. */
export type ParentClaims = { role: 'parent'; familyId: string };
export type DeviceClaims = { role: 'device'; familyId: string; childId: string; deviceId: string };
