import type {Email} from './email';
import {parseCopiedEmail} from './parseCopiedEmail';

const FORWARD_MARKER =
  /^[> ]{0,8}(?:-{2,20} ?(?:forwarded|original) message ?-{2,20}|begin forwarded message:|_{16,80}) ?$/im;
const FORWARD_SUBJECT = /^fwd?:/i;

/** Only a forward takes the inner sender; otherwise a scam could quote a genuine email and borrow its headers. */
function isForward({headers}: Email): boolean {
  return (
    headers.From === undefined || FORWARD_SUBJECT.test(headers.Subject ?? '')
  );
}

/** The forwarder's note stays in the body, because the request may be in it. */
export function mergeEmails(outer: Email, inner: Email): Email {
  return {
    headers: isForward(outer) ? inner.headers : outer.headers,
    body: `${outer.body.trim()}\n\n${inner.body}`.trim(),
  };
}

/** Replaces the headers of `email` with those of the forwarded block in its body, when it has one. */
export function unwrapForwardedBlock(email: Email): Email {
  const marker = isForward(email) && FORWARD_MARKER.exec(email.body);
  if (!marker) {
    return email;
  }
  const inner = parseCopiedEmail(
    email.body
      .slice(marker.index + marker[0].length)
      .replace(/^(?:> ?){1,8}/gm, ''),
  );
  return inner.headers.From === undefined
    ? email
    : mergeEmails({...email, body: email.body.slice(0, marker.index)}, inner);
}
