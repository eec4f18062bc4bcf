import {TextDecoder as PortableTextDecoder} from '@exodus/bytes/encoding.js';
import {concatBytes} from '@noble/hashes/utils.js';

// postal-mime needs two things that a phone lacks. Import this module before it.

function isByteArray(part: unknown): part is Uint8Array {
  return ArrayBuffer.isView(part);
}

/**
 * postal-mime joins byte arrays with `new Blob(parts).arrayBuffer()`, and React Native's Blob throws on binary parts.
 * The proxy serves that call and leaves the prototype and all other Blobs, which `fetch` uses, as they are.
 */
const BinaryCapableBlob = new Proxy(Blob, {
  construct(target, parameters: [parts?: unknown[]]): object {
    const [parts] = parameters;
    return parts?.every(isByteArray)
      ? {arrayBuffer: () => Promise.resolve(concatBytes(...parts).buffer)}
      : (Reflect.construct(target, parameters) as Blob);
  },
});

Object.assign(globalThis, {
  Blob: BinaryCapableBlob,
  TextDecoder: PortableTextDecoder,
});
