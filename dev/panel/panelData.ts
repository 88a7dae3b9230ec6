export interface DevUrls {
  apiUrl: string;
  mailboxUrl: string;
}

export interface ReceivedCode {
  recipient: string;
  code: string;
  receivedAt: string;
}
