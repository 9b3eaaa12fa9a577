interface PushMessage {
  type: 'syncFinished';
}

export type PushHandler = (message: PushMessage) => void;

export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: PushHandler): () => void;
}
