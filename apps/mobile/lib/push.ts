interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** This device's token, or null if it cannot receive notifications. */
  register(): Promise<string | null>;
  /** Hears messages that arrive while the app is open. Returns how to stop. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** The local service: it has no token and delivers nothing. A vendor's service would replace only this. */
export const push: PushService = {
  register: async () => null,
  onMessage: () => () => {},
  setEnabled: async () => {},
};
