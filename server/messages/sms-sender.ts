export interface Sms {
  /** E.164 */
  to: string;
  text: string;
  /** Stays the same across retries, so that a gateway can drop repeats. */
  id: string;
}

export interface SmsSender {
  /** False when texts are only printed on the terminal. */
  hasGateway: boolean;
  /** Rejects when the text was not accepted. Never call it inside a transaction. */
  send(sms: Sms): Promise<void>;
}
