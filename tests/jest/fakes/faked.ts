/**
 * What a fake must satisfy to stand for part of a library. It may leave members out, and may write
 * an enum's value as the string that it is, but what it has must have the library's name and type.
 */
export type Faked<Real> = Real extends string
  ? `${Real}`
  : Real extends Promise<infer Result>
    ? Promise<Faked<Result>>
    : Real extends (...parameters: infer Parameters) => infer Result
      ? (...parameters: Parameters) => Faked<Result>
      : Real extends object
        ? { [Name in keyof Real]?: Faked<Real[Name]> }
        : Real;
