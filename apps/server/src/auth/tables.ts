export interface UserRow {
  id: string;
  identity: string;
  displayName: string;
  passwordHash: string;
  recoveryHash: string;
}

export interface AuthTables {
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    /** That of the newest refresh token used. Older ones no longer work. */
    generation: number;
    /** The first device that used it, so that the owner can sign that one out. */
    deviceId?: string | null;
    expiresAt: number;
  };
  attempts: { key: string; count: number; expiresAt: number };
}
