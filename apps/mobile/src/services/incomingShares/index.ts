export interface IncomingShareService {
  /**
   * Calls `listener` with each link or text that another app sends, starting
   * with one that arrived earlier. Returns a function that unsubscribes.
   */
  subscribe(listener: (text: string) => void): () => void
}
