// SCAFFOLD
export function useUnseenDecisionCount(): number {
  return 0;
}
