/** Stands in for a system prompt. Resolves to the key of the pressed button, or to the last key on Escape. */
export function showSystemDialog<Result extends string>(
  title: string,
  message: string,
  buttonLabels: Record<Result, string>,
): Promise<Result> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-dialog',
    ariaLabel: title,
  });
  const results = Object.keys(buttonLabels) as Result[];
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('pre'), { textContent: message }),
    ...results.map((result) =>
      Object.assign(document.createElement('button'), {
        textContent: buttonLabels[result],
        onclick: () => dialog.close(result),
      }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue as Result) || results.at(-1)!);
    };
  });
}
