/** Mail and SMS senders that record what they are given. */
export function createFakeSenders() {
  const sent = [];
  const sender = { send: async (message) => void sent.push(message) };
  return {
    mail: sender,
    sms: sender,
    sent,
    /** `recipient` is a lowercase e-mail address or an E.164 number. */
    getLatestCode: (recipient) =>
      sent.findLast(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)[0],
  };
}
