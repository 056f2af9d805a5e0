@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: light dark;
  background-color: var(--color-page);
}

/* A field draws its own focus ring around its icons too. */
input,
textarea {
  outline: none;
}
