import PromptForm from "./PromptForm";

/**
 * Asks for one text of at most `maxLength` characters, which may be blank if `isRequired` is false.
 * `onSubmit(text)` gets it trimmed; the sheet then closes, unless `onSubmit` returns false.
 * `validate(text)` may return an error.
 */
export default function PromptSheet({ visible, ...formProps }) {
  return visible ? <PromptForm {...formProps} /> : null;
}
