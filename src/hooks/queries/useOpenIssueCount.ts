// SCAFFOLD
export function useOpenIssueCount(): number {
  return 0;
}
