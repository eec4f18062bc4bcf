export type Direction = 'to-phone' | 'to-desktop';

export type RelayMessage = {id: string; ciphertext: string};

/** The relay keeps the newest message of each channel and direction. Every method rejects on failure. */
export interface RelayClient {
  putMessage(
    credential: string,
    direction: Direction,
    ciphertext: string,
  ): Promise<void>;
  getMessage(
    credential: string,
    direction: Direction,
  ): Promise<RelayMessage | null>;
  /** Deletes the message, unless a newer one has replaced it. */
  acknowledgeMessage(
    credential: string,
    direction: Direction,
    messageId: string,
  ): Promise<void>;
  /** Deletes the messages of both directions. */
  deleteMessages(credential: string): Promise<void>;
}
