/** Tasks that have just become the user's. */
export interface PushMessage {
  tasks: { id: string; title: string }[];
}

export interface PushService {
  /** Starts delivering the messages of the recipient that token identifies, in place of any earlier one. */
  register: (token: string) => void;
  /** Returns the function that removes the handler. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}
