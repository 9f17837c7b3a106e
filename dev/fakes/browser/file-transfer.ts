/** Opens the browser's file chooser. Resolves with an empty array if the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), options);
  input.type = "file";
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}
