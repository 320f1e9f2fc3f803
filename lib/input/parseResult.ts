/** The canonical value of typed input, or the code of the error to show beside its field. */
export type ParseResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

export type Parser<Value> = (text: string) => ParseResult<Value>;
