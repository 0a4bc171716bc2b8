import PromptForm from "./PromptForm";

/**
 * Asks for one required text of at most `maxLength` characters. `onSubmit(text)` gets it trimmed;
 * the sheet then closes, unless `onSubmit` returns false. `validate(text)` may return an error.
 */
export default function PromptSheet({ visible, ...formProps }) {
  return visible ? <PromptForm {...formProps} /> : null;
}
