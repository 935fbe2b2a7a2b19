/** The fields of a React fiber that the screenshots and benchmarks read. */
export interface Fiber {
  flags: number;
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  /** The same node in the previous commit. */
  alternate: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}
