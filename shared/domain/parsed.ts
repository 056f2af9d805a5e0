/** What reading typed input gives: the clean value, or a Portuguese message that names the cause. */
export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

export type Parser<T> = (typed: string) => Parsed<T>;
