@tailwind base;
@tailwind components;
@tailwind utilities;

/* A field's own border shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
