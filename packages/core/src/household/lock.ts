const GRACE_MS = 60_000;

/** A clock that went backwards, or gave no reading, can't vouch for a short absence. */
export function locksOnReturn(leftAt: number, returnedAt: number): boolean {
  const away = returnedAt - leftAt;
  return !(away >= 0 && away <= GRACE_MS);
}
