import type { Unsubscribe } from './clock';

/** A connection of unknown type counts as `cellular`. */
export type ConnectionType = 'wifi' | 'cellular' | 'none';

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  addChangeListener(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
