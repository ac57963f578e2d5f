import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { decode as decodeEntities } from "html-entities";
import { Parser } from "saxen";

import type { Pace } from "@/src/utils/pacing";

const BYTES_PER_SLICE = 100_000;
const TAG_END = ">".charCodeAt(0);

export type Attributes = Partial<Record<string, string>>;

/** Tags come without their prefix, since some programs write `x:row` for `row`. */
interface XmlVisitor {
  open(tag: string, attributes: () => Attributes): void;
  /** `text` is what the element held, if it held no other element. */
  close(tag: string, text: string): void;
}

const localName = (name: string): string => name.slice(name.indexOf(":") + 1);

// Not saxen's own, which garbles an emoji that is written as a number.
const decode = (text: string): string =>
  text.includes("&") ? decodeEntities(text, { level: "xml" }) : text;

/** Each ends with a tag, so that the parser has no remainder to join to the next. */
export async function inTextSlices(
  bytes: Uint8Array,
  pace: Pace,
  work: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    await pace(start / bytes.length);
    end = bytes.indexOf(TAG_END, start + BYTES_PER_SLICE) + 1 || bytes.length;
    work(decoder.decode(bytes.subarray(start, end), { stream: true }));
  }
}

export async function walkXml(bytes: Uint8Array, pace: Pace, visitor: XmlVisitor): Promise<void> {
  if (bytes.length === 0) return;
  const parser = new Parser();
  let text = "";
  parser.on("openTag", (name, attributes) => {
    text = "";
    visitor.open(localName(name), attributes);
  });
  parser.on("text", (more) => (text += decode(more)));
  parser.on("cdata", (more) => (text += more));
  parser.on("closeTag", (name) => visitor.close(localName(name), text));

  await inTextSlices(bytes, pace, (slice) => parser.write(slice));
  parser.end();
}

/** The attributes of a small part's elements, listed under the tag of their parent. */
export async function listElements(
  bytes: Uint8Array,
  pace: Pace,
): Promise<Partial<Record<string, Attributes[]>>> {
  const children: Record<string, Attributes[]> = {};
  const path = [""];
  await walkXml(bytes, pace, {
    open(tag, attributes) {
      const named = Object.entries(attributes()).map(([name, value = ""]) => [
        localName(name),
        decode(value),
      ]);
      (children[path[0] as string] ??= []).push(Object.fromEntries(named));
      path.unshift(tag);
    },
    close: () => path.shift(),
  });
  return children;
}
