/** The part of saxen 11 that we use; it ships no types. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      handle: (name: string, attributes: () => Partial<Record<string, string>>) => void,
    ): this;
    on(event: 'closeTag', handle: () => void): this;
    on(event: 'error', handle: (error: Error) => void): this;
    write(xml: string): this;
  }

  /** Decodes the five predefined entities and character references. */
  export function decode(text: string): string;
}
