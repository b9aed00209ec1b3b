export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device's half of push. The server's PushGateway sends to the registered tokens. */
export type PushGateway = {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, which appears only while the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the device's token. Rejects in a build that cannot receive pushes. */
  register(): Promise<string>;
  /** Invalidates the token, so that pushes stop even if the server still has it. */
  unregister(): Promise<void>;
  /** Reports tapped notifications, also the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
};
