/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone keeps a covered screen laid out. Under `display: none` a list measures each row as
   0 px high, and so renders and loads all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
