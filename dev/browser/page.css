/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
