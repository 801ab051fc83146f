@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's own parts, such as scroll bars and the date picker, follow the theme too. */
@media (prefers-color-scheme: dark) {
  html {
    color-scheme: dark;
  }
}

input {
  text-overflow: ellipsis;
}

/* Tailwind's own grey for placeholders is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: rgb(var(--ink-faint));
}
