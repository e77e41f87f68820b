// SCAFFOLD
export function usePendingDeletionCount(): number {
  return 0;
}
