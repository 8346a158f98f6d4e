export type ConnectionType = 'offline' | 'metered' | 'unmetered';

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: () => void): () => void;
}
