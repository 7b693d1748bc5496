/** The worker sends this to every page, with a port for the rest of the exchange. */
export interface StreamRequest {
  url: string;
  rangeHeader: string | null;
}

/** A page's first message. Null means that the URL belongs to another page. */
export type StreamHead = { status: number; headers: Record<string, string> } | null;

/** The worker's messages. Each `pull` gets one `StreamChunk`, which is what bounds memory. */
export type StreamCommand = 'pull' | 'cancel';

export type StreamChunk = Uint8Array | 'end' | 'error';
