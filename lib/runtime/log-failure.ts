/** Returns a rejection handler for an operation whose failure must not stop its caller. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed:`, error);
}
