let intended: string | undefined;

/** Keeps the screen that a link asked for while its user signs in. */
export function rememberIntendedScreen(href: string | undefined): void {
  intended = href;
}

export function intendedScreen(): string | undefined {
  return intended;
}
