import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string[];
  raw: string;
  /** The first plain-text part, decoded. */
  text: string;
}

function plainTextOf(raw: string) {
  const part =
    raw.split(/\r\n--.*\r\n/).find((section) => /^content-type: text\/plain/im.test(section)) ?? raw;
  const start = part.indexOf('\r\n\r\n');
  const [head, body] = [part.slice(0, start), part.slice(start + 4)];
  if (/encoding: base64/i.test(head)) return Buffer.from(body, 'base64').toString();
  if (!/encoding: quoted-printable/i.test(head)) return body;
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));
}

/** A real SMTP server on loopback: pass `url` as SMTP_URL. It refuses addresses that begin with "bounce". */
export async function startMailbox() {
  const unread: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, answer) =>
      answer(address.startsWith('bounce') ? new Error(`No such user ${address}`) : undefined),
    async onData(stream, { envelope }, answer) {
      const raw = await text(stream);
      unread.push({ to: envelope.rcptTo.map(({ address }) => address), raw, text: plainTextOf(raw) });
      answer();
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));

  /** Waits for the oldest unread mail to an address, and takes it out of `unread`. */
  async function next(address: string) {
    for (let waitedMs = 0; waitedMs < 10_000; waitedMs += 20) {
      const index = unread.findIndex(({ to }) => to.includes(address));
      if (index >= 0) return unread.splice(index, 1)[0] as ReceivedMail;
      await new Promise((resume) => setTimeout(resume, 20));
    }
    throw new Error(`No mail came for ${address}`);
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    unread,
    next,
    nextCode: async (address: string) => /^\d{6}/m.exec((await next(address)).text)?.[0] as string,
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
