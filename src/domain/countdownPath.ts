/** Returns the route of a `CountdownTarget`'s screen. */
export function getCountdownPath(targetId: string): string {
  return `/countdown/${targetId}`;
}
