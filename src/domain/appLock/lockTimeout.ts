/** A negative `backgroundDurationMs` means that the clock was set back, so the time is unknown. */
export function hasLockTimeoutExpired(timeoutMs: number, backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= timeoutMs;
}
