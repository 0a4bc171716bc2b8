// PLACEHOLDER
export default function NotebookScreen() {
  return null;
}
