// The part of saxen that the app uses. The package has no types of its own.
declare module "saxen" {
  interface Hooks {
    openTag(name: string, attributes: () => Record<string, string>): void;
    closeTag(name: string): void;
    text(text: string): void;
    cdata(text: string): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): void;
    write(xml: string): void;
    end(): void;
  }
}
