import { createMimeMessage, type MIMEMessage } from "mimetext";
import type { FakeAddress, StoredEmail } from "./fakeEmail";

const INVITATION = "BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nEND:VCALENDAR";

const toMailbox = ({ address, name }: FakeAddress): { addr: string; name?: string } => ({
  addr: address,
  name,
});

const encodeBase64 = (content: string | Buffer): string =>
  Buffer.from(content).toString("base64").replace(/.{76}/g, "$&\r\n");

export const toMimeMessage = (email: StoredEmail): MIMEMessage => {
  const message = createMimeMessage();
  message.setSender(toMailbox(email.from));
  message.setTo(email.to.map(toMailbox));
  if (email.cc.length > 0) message.setCc(email.cc.map(toMailbox));
  message.setSubject(email.subject);
  message.setHeaders({
    Date: new Date(email.receivedAt).toUTCString(),
    "Message-ID": email.messageId,
    ...email.headers,
  });
  message.addMessage({
    contentType: "text/plain",
    encoding: "base64",
    data: encodeBase64(email.text),
  });
  if (email.isInvitation) {
    const contentType = "text/calendar; method=REQUEST";
    message.addAttachment({ contentType, filename: "invite.ics", data: encodeBase64(INVITATION) });
  }
  if (email.attachmentSizeBytes > 0) {
    const data = encodeBase64(Buffer.alloc(email.attachmentSizeBytes));
    message.addAttachment({ contentType: "application/pdf", filename: "document.pdf", data });
  }
  return message;
};
