// SCAFFOLD
export function useInboxUnreadCount(): number {
  return 0;
}
