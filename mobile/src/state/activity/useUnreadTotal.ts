/** The count on the Clients tab and beside Galleries in the sidebar. */
export function useUnreadTotal(): number {
  return 0;
}
